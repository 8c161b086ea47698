<resources>
    <color name="app_background">#0B1220</color>
    <color name="app_primary">#6CB2FF</color>
</resources>
