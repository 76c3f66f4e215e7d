<resources>
    <string name="app_name">Evenfare</string>
</resources>
