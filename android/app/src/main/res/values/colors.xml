<resources>
    <color name="brand">#F0593F</color>
</resources>
