<resources>
    <color name="page_background">#16181B</color>
    <color name="accent">#BCDC64</color>
</resources>
