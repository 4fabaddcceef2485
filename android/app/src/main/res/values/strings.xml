<resources>
    <string name="app_name">MedicalCodingStudy</string>
</resources>
