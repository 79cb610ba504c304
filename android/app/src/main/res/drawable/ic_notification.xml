<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:pathData="M12,2 a10,10 0 0,1 0,20 a10,10 0 0,1 0,-20"
        android:strokeWidth="2"
        android:strokeColor="#FFFFFF"
        android:strokeAlpha="0.35" />
    <path
        android:pathData="M12,2 A10,10 0 1,1 2,12"
        android:strokeWidth="2"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round" />
    <group
        android:scaleX="0.14"
        android:scaleY="0.14"
        android:translateX="5"
        android:translateY="5">
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M34,17 C40,10 50,7 59,8 C74,10 81,21 80,34 L79,78 L61,78 L61,54 C52,57 43,56 37,52 C33,42 32,28 34,17 Z M61,82 L79,82 L79,85 C79,97 61,97 61,85 Z M29.5,18 C17,17 10,26 11,37 C12,48 20,55 32,52 C28.5,42 27.5,29 29.5,18 Z M65,25 L66,35 A2.6,2.6 0 0,0 71.2,34.5 L70.2,24.5 A2.6,2.6 0 0,0 65,25 Z" />
    </group>
</vector>
