<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="app_name">Earmark</string>

    <string name="widget_small_label">Small</string>
    <string name="widget_small_description">Earbud and case battery at a glance</string>
    <string name="widget_medium_label">Medium</string>
    <string name="widget_medium_description">Left, right and case as rings or bars</string>
    <string name="widget_large_label">Large</string>
    <string name="widget_large_description">Every level, with the listening time left</string>

    <string name="widget_preview_name">Your earbuds</string>
    <string name="widget_preview_estimate">About 4 h 10 min left</string>
    <string name="widget_preview_left">Left</string>
    <string name="widget_preview_right">Right</string>
    <string name="widget_preview_case">Case</string>
    <string name="widget_preview_left_level" formatted="false">80%</string>
    <string name="widget_preview_right_level" formatted="false">70%</string>
    <string name="widget_preview_case_level" formatted="false">60%</string>
</resources>
