<resources>
    <color name="navy">#133E87</color>
    <color name="page">#FFFFFF</color>
</resources>
