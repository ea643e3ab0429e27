<resources>
    <color name="page">#1C1C1E</color>
</resources>
