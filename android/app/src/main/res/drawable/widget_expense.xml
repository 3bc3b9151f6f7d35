<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:fillColor="@color/expense_background"
        android:pathData="M0,12a12,12 0 1 0 24,0a12,12 0 1 0 -24,0z" />
    <path
        android:pathData="M8,16L16,8M10,8h6v6"
        android:strokeColor="@color/expense"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="1.4" />
</vector>
