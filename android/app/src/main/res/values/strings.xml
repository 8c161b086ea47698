<resources>
    <string name="app_name">Permea</string>
</resources>
