<?xml version="1.0" encoding="utf-8"?>
<!-- 288 dp is the size of the system splash screen's icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="288dp"
  android:height="288dp"
  android:viewportWidth="288"
  android:viewportHeight="288">
  <group android:scaleX="2.5" android:scaleY="2.5" android:translateX="94" android:translateY="84">
    <path
      android:fillColor="@color/primary"
      android:fillType="evenOdd"
      android:pathData="M20 2a17.5 17.5 0 0 1 8.4 32.85l-6.75 10.1a2 2 0 0 1-3.3 0l-6.75-10.1A17.5 17.5 0 0 1 20 2zM10.3 14.1Q10.3 13.2 11.12 12.83L15.18 10.97Q16 10.6 16 11.5L16 24.9Q16 25.8 15.18 26.17L11.12 28.03Q10.3 28.4 10.3 27.5zM17.15 11.5Q17.15 10.6 17.97 10.97L22.03 12.83Q22.85 13.2 22.85 14.1L22.85 27.5Q22.85 28.4 22.03 28.03L17.97 26.17Q17.15 25.8 17.15 24.9zM24 14.1Q24 13.2 24.82 12.83L28.88 10.97Q29.7 10.6 29.7 11.5L29.7 24.9Q29.7 25.8 28.88 26.17L24.82 28.03Q24 28.4 24 27.5z" />
  </group>
</vector>
