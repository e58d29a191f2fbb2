<resources>
    <color name="brand">#233E55</color>
    <color name="accent">#233E55</color>
</resources>
