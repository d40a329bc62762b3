<resources>
    <string name="app_name">Sales Reporting</string>
</resources>
