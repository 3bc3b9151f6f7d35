<?xml version="1.0" encoding="utf-8"?>
<!-- Both gradients are set, so the launcher can change theme without running the app. -->
<merge xmlns:android="http://schemas.android.com/apk/res/android">

    <ImageView
        android:id="@+id/gradient_light"
        android:layout_width="match_parent"
        android:layout_height="match_parent"
        android:importantForAccessibility="no"
        android:scaleType="fitXY" />

    <ImageView
        android:id="@+id/gradient_dark"
        android:layout_width="match_parent"
        android:layout_height="match_parent"
        android:alpha="@dimen/widget_dark_gradient_alpha"
        android:importantForAccessibility="no"
        android:scaleType="fitXY" />
</merge>
