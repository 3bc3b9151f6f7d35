<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:aapt="http://schemas.android.com/aapt"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:pathData="M0,0h108v108h-108z">
        <aapt:attr name="android:fillColor">
            <gradient
                android:endX="90"
                android:endY="18"
                android:startX="18"
                android:startY="90"
                android:type="linear">
                <item android:color="#D3CCFF" android:offset="0" />
                <item android:color="#96E4F5" android:offset="0.34" />
                <item android:color="#88F0C8" android:offset="0.68" />
                <item android:color="#D0F965" android:offset="1" />
            </gradient>
        </aapt:attr>
    </path>
</vector>
