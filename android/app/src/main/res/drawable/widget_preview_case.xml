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
        android:pathData="M50,4.5 A45.5,45.5 0 1,1 23.26,86.81"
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
            android:pathData="M34,18 L66,18 C79,18 89,27 92,39 L8,39 C11,27 21,18 34,18 Z M7,45 L93,45 L93,57 C93,72 81,84 66,84 L34,84 C19,84 7,72 7,57 Z M50,55 a4,4 0 0,0 0,8 a4,4 0 0,0 0,-8 Z" />
    </group>
</vector>
