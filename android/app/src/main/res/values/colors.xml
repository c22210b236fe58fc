<resources>
    <color name="app_background">#F6F8F6</color>
    <color name="app_primary">#2B7A3E</color>
    <color name="launcher_background">#2B7A3E</color>
</resources>
