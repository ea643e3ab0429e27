<resources>
    <string name="app_name">PlanterTracker</string>
</resources>
