<resources>
    <string name="app_name">Chapterline</string>
</resources>
