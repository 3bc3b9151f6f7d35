<?xml version="1.0" encoding="utf-8"?>
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:orientation="vertical"
    android:paddingLeft="16dp"
    android:paddingTop="12dp"
    android:paddingRight="12dp"
    android:paddingBottom="12dp">

    <TextView
        android:id="@+id/book_name"
        style="@style/WidgetText"
        android:layout_marginRight="36dp"
        android:text="@string/app_name"
        android:textColor="@color/text_on_header"
        android:textSize="16sp"
        android:textStyle="bold" />

    <TextView
        android:id="@+id/currency"
        style="@style/WidgetText.Caption"
        android:layout_height="0dp"
        android:layout_weight="1" />

    <TextView
        android:id="@+id/balance_label"
        style="@style/WidgetText.Caption"
        android:text="@string/widget_name" />

    <TextView
        android:id="@+id/balance"
        style="@style/WidgetText.Amount"
        android:layout_height="34dp"
        android:autoSizeMaxTextSize="28sp"
        android:text="@string/widget_preview_amount"
        android:textColor="@color/text_on_header"
        android:textSize="18sp" />
</LinearLayout>
