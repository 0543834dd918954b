<resources>
    <string name="app_name">Rhythm Companion</string>
</resources>
