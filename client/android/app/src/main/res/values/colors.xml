<resources>
    <color name="primary">#0066DD</color>
    <color name="page">#F9F9FF</color>
</resources>
