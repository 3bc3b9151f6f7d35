<?xml version="1.0" encoding="utf-8"?>
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    style="@style/WidgetRoot"
    android:gravity="center"
    android:orientation="vertical"
    android:padding="12dp">

    <ImageView
        android:layout_width="40dp"
        android:layout_height="40dp"
        android:importantForAccessibility="no"
        android:src="@drawable/coin" />

    <TextView
        style="@style/WidgetText.Caption"
        android:layout_marginTop="8dp"
        android:gravity="center"
        android:maxLines="3"
        android:text="@string/widget_empty"
        android:textColor="@color/text_on_header"
        android:textSize="14sp" />
</LinearLayout>
