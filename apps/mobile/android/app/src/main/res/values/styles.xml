<resources xmlns:tools="http://schemas.android.com/tools">
  <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
    <item name="colorAccent">@color/primary</item>
    <!-- The app draws its own field borders. -->
    <item name="editTextBackground">@android:color/transparent</item>
    <item name="android:editTextBackground">@android:color/transparent</item>
    <item name="android:windowLightStatusBar">?attr/isLightTheme</item>
    <!-- The system splash ends before JavaScript renders, so the window continues its picture. -->
    <item name="android:windowBackground">@drawable/launch_screen</item>
    <item name="android:windowSplashScreenBackground" tools:targetApi="31">@color/background</item>
    <item name="android:windowSplashScreenAnimatedIcon" tools:targetApi="31">@drawable/launch_logo</item>
  </style>
</resources>
