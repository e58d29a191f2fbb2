<resources>
    <color name="accent">#86BCF5</color>
</resources>
