<resources>
    <color name="app_background">#F3F7FC</color>
    <color name="app_primary">#0B63CE</color>
    <color name="ic_launcher_background">#0B63CE</color>
</resources>
