<?xml version="1.0" encoding="utf-8"?>
<!-- Widgets use the system font: RemoteViews cannot load an app's font files. -->
<resources>
    <style name="WidgetRoot" parent="">
        <item name="android:layout_width">match_parent</item>
        <item name="android:layout_height">match_parent</item>
        <item name="android:background">@drawable/widget_background</item>
    </style>

    <style name="WidgetText" parent="">
        <item name="android:layout_width">match_parent</item>
        <item name="android:layout_height">wrap_content</item>
        <item name="android:ellipsize">end</item>
        <item name="android:maxLines">1</item>
    </style>

    <style name="WidgetText.Caption">
        <item name="android:fontFamily">sans-serif-medium</item>
        <item name="android:textColor">@color/text_on_header_secondary</item>
        <item name="android:textSize">12sp</item>
    </style>

    <style name="WidgetText.Caption.Card">
        <item name="android:drawablePadding">6dp</item>
        <item name="android:gravity">center_vertical</item>
        <item name="android:textColor">@color/on_surface_variant</item>
    </style>

    <style name="WidgetText.Amount">
        <item name="android:autoSizeMinTextSize">6dp</item>
        <item name="android:autoSizeTextType">uniform</item>
        <item name="android:gravity">center_vertical</item>
        <item name="android:includeFontPadding">false</item>
        <item name="android:textStyle">bold</item>
    </style>

    <style name="WidgetText.Amount.Card">
        <item name="android:layout_height">24dp</item>
        <item name="android:autoSizeMaxTextSize">17sp</item>
        <item name="android:textColor">@color/on_surface</item>
    </style>

    <style name="WidgetCard" parent="">
        <item name="android:layout_width">match_parent</item>
        <item name="android:layout_height">0dp</item>
        <item name="android:layout_weight">1</item>
        <item name="android:background">@drawable/widget_card</item>
        <item name="android:gravity">center_vertical</item>
        <item name="android:orientation">vertical</item>
        <item name="android:paddingLeft">12dp</item>
        <item name="android:paddingRight">12dp</item>
    </style>
</resources>
