<resources>
    <color name="page_background">#F4F4F5</color>
    <color name="accent">#5454A9</color>
    <color name="ic_launcher_background">#16181B</color>
</resources>
