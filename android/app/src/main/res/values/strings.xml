<resources>
    <string name="app_name">Talakita</string>
</resources>
