<resources>
    <string name="app_name">Doseshelf</string>
</resources>
