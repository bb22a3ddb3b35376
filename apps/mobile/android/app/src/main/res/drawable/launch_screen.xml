<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
  <item android:drawable="@color/tiltwatch_background" />
  <item android:drawable="@drawable/mark" android:gravity="center" />
</layer-list>
