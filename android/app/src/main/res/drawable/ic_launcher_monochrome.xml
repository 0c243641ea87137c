<!-- Written by scripts/generateIcons.ts. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="108dp"
  android:height="108dp"
  android:viewportWidth="108"
  android:viewportHeight="108">
  <group
    android:scaleX="0.46"
    android:scaleY="0.46"
    android:translateX="54"
    android:translateY="54">
    <path
      android:fillColor="#ffffff"
      android:pathData="M-42.2,-25.6L0,-50L42.2,-25.6L0,-1.2Z"
      android:strokeColor="#ffffff"
      android:strokeLineJoin="round"
      android:strokeWidth="0.3" />
    <path
      android:fillColor="#ffffff"
      android:pathData="M-42.2,-19L0,5.4L42.2,-19V37.8L21.1,50V15.9L0,28L-21.1,15.9V50L-42.2,37.8Z"
      android:strokeColor="#ffffff"
      android:strokeLineJoin="round"
      android:strokeWidth="0.3" />
  </group>
</vector>
