<!-- Source: assets/icons/launcher.svg -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:fillColor="#FFFFFF"
        android:fillType="evenOdd"
        android:pathData="M36,40a9,9 0 0 1 18,0V56a9,9 0 0 1 -18,0ZM39,48V56a6,6 0 0 0 12,0V48Z" />
    <path
        android:fillColor="#BFE8C8"
        android:pathData="M58.73,61.57A8,8 0 0 1 69.87,50.43ZM71.87,52.43A8,8 0 0 1 60.73,63.57Z" />
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M32,67H76a2.25,2.25 0 0 1 0,4.5H72V77.5H70L64.5,71.5H43.5L38,77.5H36V71.5H32a2.25,2.25 0 0 1 0,-4.5Z" />
</vector>
