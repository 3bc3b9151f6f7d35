<?xml version="1.0" encoding="utf-8"?>
<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <corners android:radius="@dimen/widget_corner_radius" />
    <gradient
        android:angle="45"
        android:centerColor="@color/default_gradient_center"
        android:endColor="@color/default_gradient_end"
        android:startColor="@color/default_gradient_start" />
</shape>
