<!-- Written by scripts/generateIcons.ts. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="288dp"
  android:height="288dp"
  android:viewportWidth="288"
  android:viewportHeight="288">
  <group
    android:scaleX="1.2"
    android:scaleY="1.2"
    android:translateX="144"
    android:translateY="144">
    <path
      android:fillColor="#efd9b4"
      android:pathData="M-42.2,-25.6L0,-50V-25.6Z"
      android:strokeColor="#efd9b4"
      android:strokeLineJoin="round"
      android:strokeWidth="0.3" />
    <path
      android:fillColor="#e0c497"
      android:pathData="M42.2,-25.6L0,-50V-25.6Z"
      android:strokeColor="#e0c497"
      android:strokeLineJoin="round"
      android:strokeWidth="0.3" />
    <path
      android:fillColor="#d9b98c"
      android:pathData="M-42.2,-25.6L0,-1.2V-25.6Z"
      android:strokeColor="#d9b98c"
      android:strokeLineJoin="round"
      android:strokeWidth="0.3" />
    <path
      android:fillColor="#c29d68"
      android:pathData="M42.2,-25.6L0,-1.2V-25.6Z"
      android:strokeColor="#c29d68"
      android:strokeLineJoin="round"
      android:strokeWidth="0.3" />
    <path
      android:fillColor="#22b85c"
      android:pathData="M-42.2,37.8L-21.1,50V15.9Z"
      android:strokeColor="#22b85c"
      android:strokeLineJoin="round"
      android:strokeWidth="0.3" />
    <path
      android:fillColor="#36cd70"
      android:pathData="M-42.2,37.8L-21.1,15.9L-42.2,-20.7Z"
      android:strokeColor="#36cd70"
      android:strokeLineJoin="round"
      android:strokeWidth="0.3" />
    <path
      android:fillColor="#4cdd84"
      android:pathData="M-42.2,-20.7L-21.1,15.9L0,3.7Z"
      android:strokeColor="#4cdd84"
      android:strokeLineJoin="round"
      android:strokeWidth="0.3" />
    <path
      android:fillColor="#6cf09f"
      android:pathData="M-21.1,15.9L0,28V3.7Z"
      android:strokeColor="#6cf09f"
      android:strokeLineJoin="round"
      android:strokeWidth="0.3" />
    <path
      android:fillColor="#25c065"
      android:pathData="M21.1,15.9L0,28V3.7Z"
      android:strokeColor="#25c065"
      android:strokeLineJoin="round"
      android:strokeWidth="0.3" />
    <path
      android:fillColor="#1aa955"
      android:pathData="M42.2,-20.7L21.1,15.9L0,3.7Z"
      android:strokeColor="#1aa955"
      android:strokeLineJoin="round"
      android:strokeWidth="0.3" />
    <path
      android:fillColor="#12944a"
      android:pathData="M42.2,37.8L21.1,15.9L42.2,-20.7Z"
      android:strokeColor="#12944a"
      android:strokeLineJoin="round"
      android:strokeWidth="0.3" />
    <path
      android:fillColor="#0b7d3e"
      android:pathData="M42.2,37.8L21.1,50V15.9Z"
      android:strokeColor="#0b7d3e"
      android:strokeLineJoin="round"
      android:strokeWidth="0.3" />
  </group>
</vector>
