<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="48dp"
  android:height="48dp"
  android:viewportWidth="48"
  android:viewportHeight="48">
  <path android:fillColor="@color/icon_background" android:pathData="M2,24a22,22 0,1 0,44 0a22,22 0,1 0,-44 0" />
  <group android:translateX="12" android:translateY="12">
    <path
      android:pathData="M6,9V3h12v6M6,18H3V9h18v9h-3M6,14h12v7H6z"
      android:strokeColor="@color/icon_accent"
      android:strokeLineCap="round"
      android:strokeLineJoin="round"
      android:strokeWidth="2" />
  </group>
</vector>
