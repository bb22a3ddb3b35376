<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp"
  android:height="24dp"
  android:viewportWidth="64"
  android:viewportHeight="64">
  <group
    android:pivotX="32"
    android:pivotY="32"
    android:rotation="-18"
    android:scaleX="1.2"
    android:scaleY="1.2">
    <path
      android:fillColor="#FFFFFF"
      android:fillType="evenOdd"
      android:pathData="M14,15 h36 a3,3 0 0 1 0,6 h-36 a3,3 0 0 1 0,-6 z M17,24 h30 a2,2 0 0 1 2,2 v8 a17,17 0 0 1 -34,0 v-8 a2,2 0 0 1 2,-2 z M34,28.5 a9,9 0 1 0 0,18 a9,9 0 0 0 0,-18 z M37,32.5 a3,3 0 1 0 0,6 a3,3 0 0 0 0,-6 z" />
  </group>
</vector>
