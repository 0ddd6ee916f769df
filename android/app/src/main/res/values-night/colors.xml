<resources>
    <color name="app_accent">#8AB4FF</color>
    <color name="app_background">#0D1117</color>
    <color name="app_surface">#181E27</color>
</resources>
