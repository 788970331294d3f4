<resources>
    <string name="app_name">Gramsmith</string>
</resources>
