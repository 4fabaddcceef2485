<resources>
    <color name="teal">#147a7a</color>
</resources>
