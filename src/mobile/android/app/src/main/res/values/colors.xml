<resources>
    <color name="brand_background">#0B0B0C</color>
</resources>
