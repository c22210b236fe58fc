<!-- Source: assets/icons/notification.svg -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:fillColor="#FFFFFF"
        android:fillType="evenOdd"
        android:pathData="M3.5,6.25a4.25,4.25 0 0 1 8.5,0V12.75a4.25,4.25 0 0 1 -8.5,0ZM5.3,9.5V12.75a2.45,2.45 0 0 0 4.9,0V9.5ZM13.5,13.5a3.5,3.5 0 0 1 7,0a3.5,3.5 0 0 1 -7,0ZM3,18H21a1,1 0 0 1 0,2H20V22.5H19L16.5,20H7.5L5,22.5H4V20H3a1,1 0 0 1 0,-2Z" />
</vector>
