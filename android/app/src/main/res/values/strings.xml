<resources>
    <string name="app_name" translatable="false">Permea</string>
</resources>
