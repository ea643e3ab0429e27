<resources>
    <string name="app_name">Planter Tracker</string>
    <string name="alerts_channel">Alerts</string>
    <string name="weighing_channel">Open field</string>
    <string name="weighing_title">A field is open</string>
    <string name="weighing_text">Weighing carries on with the screen locked.</string>
</resources>
