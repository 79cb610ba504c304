<?xml version="1.0" encoding="utf-8"?>
<resources>
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="colorPrimary">@color/primary</item>
        <item name="colorAccent">@color/primary</item>
        <item name="android:windowBackground">@color/background</item>
        <item name="android:windowSplashScreenBackground">@color/background</item>
        <item name="android:forceDarkAllowed">false</item>
        <!-- Text fields draw their own outline. -->
        <item name="android:editTextBackground">@android:color/transparent</item>
    </style>

    <style name="WidgetPreviewCard" parent="">
        <item name="android:background">@drawable/widget_background</item>
        <item name="android:orientation">vertical</item>
        <item name="android:padding">12dp</item>
    </style>

    <style name="WidgetPreviewColumn" parent="">
        <item name="android:gravity">center</item>
        <item name="android:orientation">vertical</item>
        <item name="android:padding">2dp</item>
    </style>

    <style name="WidgetPreviewRing" parent="">
        <item name="android:adjustViewBounds">true</item>
        <item name="android:importantForAccessibility">no</item>
    </style>

    <style name="WidgetPreviewText" parent="">
        <item name="android:ellipsize">end</item>
        <item name="android:maxLines">1</item>
        <item name="android:textColor">@color/text</item>
        <item name="android:textSize">14sp</item>
        <item name="android:textStyle">bold</item>
    </style>

    <style name="WidgetPreviewCaption" parent="WidgetPreviewText">
        <item name="android:textColor">@color/secondary_text</item>
        <item name="android:textStyle">normal</item>
    </style>
</resources>
