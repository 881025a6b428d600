<resources>
    <string name="app_name">Финалка</string>
</resources>
