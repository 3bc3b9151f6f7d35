<?xml version="1.0" encoding="utf-8"?>
<FrameLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    style="@style/WidgetRoot"
    android:clipToOutline="true">

    <include layout="@layout/widget_gradient" />

    <include layout="@layout/widget_balance" />

    <ImageView
        android:layout_width="28dp"
        android:layout_height="28dp"
        android:layout_gravity="top|right"
        android:layout_margin="14dp"
        android:importantForAccessibility="no"
        android:src="@drawable/coin" />
</FrameLayout>
