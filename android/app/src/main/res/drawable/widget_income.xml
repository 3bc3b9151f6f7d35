<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:fillColor="@color/income_background"
        android:pathData="M0,12a12,12 0 1 0 24,0a12,12 0 1 0 -24,0z" />
    <path
        android:pathData="M16,8L8,16M8,10v6h6"
        android:strokeColor="@color/income"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="1.4" />
</vector>
