<resources>
    <color name="app_background">#1A1A1A</color>
    <color name="app_primary">#6FCF85</color>
</resources>
