<resources>
    <string name="app_name">Meshfolio</string>
</resources>
