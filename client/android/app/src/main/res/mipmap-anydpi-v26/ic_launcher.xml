<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
    <background android:drawable="@color/primary" />
    <foreground android:drawable="@drawable/icon_bars" />
    <monochrome android:drawable="@drawable/icon_bars" />
</adaptive-icon>
