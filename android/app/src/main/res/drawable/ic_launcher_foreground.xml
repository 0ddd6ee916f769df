<!-- The paths and colours are those of assets/icon.svg. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:name="timeline"
        android:pathData="M30,61v2 M42,59v6 M48,55v14 M54,58v8 M66,56v12 M72,59v6 M78,61v2"
        android:strokeColor="#F1F5F9"
        android:strokeLineCap="round"
        android:strokeWidth="3.5" />
    <path
        android:name="markers"
        android:fillColor="#FBBF24"
        android:pathData="M36,35h12l-3,4.5l3,4.5H36Z M36,44V73 M60,35h12l-3,4.5l3,4.5H60Z M60,44V73"
        android:strokeColor="#FBBF24"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="3.5" />
</vector>
