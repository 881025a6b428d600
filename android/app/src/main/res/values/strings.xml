<resources>
    <string name="app_name">Finalka</string>
</resources>
