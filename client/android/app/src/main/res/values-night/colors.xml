<resources>
    <color name="page">#10131B</color>
</resources>
