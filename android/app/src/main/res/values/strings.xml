<resources>
    <string name="app_name">Hashpenny</string>
</resources>
