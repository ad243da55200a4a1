<resources>
    <string name="app_name">Hookline</string>
</resources>
