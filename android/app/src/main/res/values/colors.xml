<resources>
    <color name="app_accent">#1D5FD6</color>
    <color name="app_background">#F3F4F6</color>
    <color name="app_surface">#FFFFFF</color>
    <color name="icon_background">#141B26</color>
</resources>
