<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="100dp"
    android:height="100dp"
    android:viewportWidth="100"
    android:viewportHeight="100">
    <path
        android:pathData="M50,4.5 a45.5,45.5 0 0,1 0,91 a45.5,45.5 0 0,1 0,-91"
        android:strokeWidth="9"
        android:strokeColor="@color/outline" />
    <path
        android:pathData="M50,4.5 A45.5,45.5 0 1,1 6.73,64.06"
        android:strokeWidth="9"
        android:strokeColor="@color/level_high"
        android:strokeLineCap="round" />
    <group
        android:scaleX="0.52"
        android:scaleY="0.52"
        android:translateX="24"
        android:translateY="24">
        <path
            android:fillColor="@color/secondary_text"
            android:fillType="evenOdd"
            android:pathData="M34,17 C40,10 50,7 59,8 C74,10 81,21 80,34 L79,78 L61,78 L61,54 C52,57 43,56 37,52 C33,42 32,28 34,17 Z M61,82 L79,82 L79,85 C79,97 61,97 61,85 Z M29.5,18 C17,17 10,26 11,37 C12,48 20,55 32,52 C28.5,42 27.5,29 29.5,18 Z M65,25 L66,35 A2.6,2.6 0 0,0 71.2,34.5 L70.2,24.5 A2.6,2.6 0 0,0 65,25 Z" />
    </group>
</vector>
