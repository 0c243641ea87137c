<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="48dp"
  android:height="48dp"
  android:viewportWidth="48"
  android:viewportHeight="48">
  <path android:fillColor="@color/icon_background" android:pathData="M2,24a22,22 0,1 0,44 0a22,22 0,1 0,-44 0" />
  <group android:translateX="12" android:translateY="12">
    <path
      android:pathData="M3,6h6l2,3h10v11H3zM12,12v5M9.5,14.5h5"
      android:strokeColor="@color/icon_accent"
      android:strokeLineCap="round"
      android:strokeLineJoin="round"
      android:strokeWidth="2" />
  </group>
</vector>
