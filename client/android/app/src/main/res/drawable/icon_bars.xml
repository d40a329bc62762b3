<!-- The bars of web/icon.svg, with the margin that launchers may cut off. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="48"
    android:viewportHeight="48">
    <path
        android:pathData="M18,30v-5M24,30v-8M30,30V18"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeWidth="4" />
</vector>
