<resources>
    <string name="app_name">Panebook</string>
</resources>
