<?xml version="1.0" encoding="utf-8"?>
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    style="@style/WidgetPreviewCard"
    android:layout_width="match_parent"
    android:layout_height="match_parent">

    <TextView
        style="@style/WidgetPreviewText"
        android:layout_width="wrap_content"
        android:layout_height="wrap_content"
        android:text="@string/widget_preview_name" />

    <TextView
        style="@style/WidgetPreviewCaption"
        android:layout_width="wrap_content"
        android:layout_height="wrap_content"
        android:text="@string/widget_preview_estimate" />

    <LinearLayout
        android:layout_width="match_parent"
        android:layout_height="match_parent"
        android:baselineAligned="false"
        android:gravity="center_vertical"
        android:orientation="horizontal">

        <LinearLayout
            style="@style/WidgetPreviewColumn"
            android:layout_width="0dp"
            android:layout_height="wrap_content"
            android:layout_weight="1">

            <ImageView
                style="@style/WidgetPreviewRing"
                android:layout_width="wrap_content"
                android:layout_height="wrap_content"
                android:maxHeight="84dp"
                android:src="@drawable/widget_preview_left" />

            <TextView
                style="@style/WidgetPreviewText"
                android:layout_width="wrap_content"
                android:layout_height="wrap_content"
                android:text="@string/widget_preview_left_level" />

            <TextView
                style="@style/WidgetPreviewCaption"
                android:layout_width="wrap_content"
                android:layout_height="wrap_content"
                android:text="@string/widget_preview_left" />
        </LinearLayout>

        <LinearLayout
            style="@style/WidgetPreviewColumn"
            android:layout_width="0dp"
            android:layout_height="wrap_content"
            android:layout_weight="1">

            <ImageView
                style="@style/WidgetPreviewRing"
                android:layout_width="wrap_content"
                android:layout_height="wrap_content"
                android:maxHeight="84dp"
                android:src="@drawable/widget_preview_right" />

            <TextView
                style="@style/WidgetPreviewText"
                android:layout_width="wrap_content"
                android:layout_height="wrap_content"
                android:text="@string/widget_preview_right_level" />

            <TextView
                style="@style/WidgetPreviewCaption"
                android:layout_width="wrap_content"
                android:layout_height="wrap_content"
                android:text="@string/widget_preview_right" />
        </LinearLayout>

        <LinearLayout
            style="@style/WidgetPreviewColumn"
            android:layout_width="0dp"
            android:layout_height="wrap_content"
            android:layout_weight="1">

            <ImageView
                style="@style/WidgetPreviewRing"
                android:layout_width="wrap_content"
                android:layout_height="wrap_content"
                android:maxHeight="84dp"
                android:src="@drawable/widget_preview_case" />

            <TextView
                style="@style/WidgetPreviewText"
                android:layout_width="wrap_content"
                android:layout_height="wrap_content"
                android:text="@string/widget_preview_case_level" />

            <TextView
                style="@style/WidgetPreviewCaption"
                android:layout_width="wrap_content"
                android:layout_height="wrap_content"
                android:text="@string/widget_preview_case" />
        </LinearLayout>
    </LinearLayout>
</LinearLayout>
