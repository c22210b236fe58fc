<resources>
    <string name="app_name" translatable="false">Doseshelf</string>
</resources>
