<resources>
    <string name="app_name">Medical Coding Study</string>
    <string name="launcher_name">Med Coding</string>
</resources>
