<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:aapt="http://schemas.android.com/aapt"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="288"
    android:viewportHeight="288">
    <group
        android:translateX="144"
        android:translateY="144">
        <path
            android:fillColor="#252233"
            android:pathData="M-56,0a56,56 0 1 0 112,0a56,56 0 1 0 -112,0z" />
        <path
            android:pathData="M47,0h0.01M46.3,8.2h0.01M44.2,16.1h0.01M40.7,23.5h0.01M36,30.2h0.01M30.2,36h0.01M23.5,40.7h0.01M16.1,44.2h0.01M8.2,46.3h0.01M0,47h0.01M-8.2,46.3h0.01M-16.1,44.2h0.01M-23.5,40.7h0.01M-30.2,36h0.01M-36,30.2h0.01M-40.7,23.5h0.01M-44.2,16.1h0.01M-46.3,8.2h0.01M-47,0h0.01M-46.3,-8.2h0.01M-44.2,-16.1h0.01M-40.7,-23.5h0.01M-36,-30.2h0.01M-30.2,-36h0.01M-23.5,-40.7h0.01M-16.1,-44.2h0.01M-8.2,-46.3h0.01M0,-47h0.01M8.2,-46.3h0.01M16.1,-44.2h0.01M23.5,-40.7h0.01M30.2,-36h0.01M36,-30.2h0.01M40.7,-23.5h0.01M44.2,-16.1h0.01M46.3,-8.2h0.01"
            android:strokeLineCap="round"
            android:strokeWidth="3">
            <aapt:attr name="android:strokeColor">
                <gradient
                    android:endX="26"
                    android:endY="-26"
                    android:startX="-26"
                    android:startY="26"
                    android:type="linear">
                    <item android:color="#D3CCFF" android:offset="0" />
                    <item android:color="#96E4F5" android:offset="0.34" />
                    <item android:color="#88F0C8" android:offset="0.68" />
                    <item android:color="#D0F965" android:offset="1" />
                </gradient>
            </aapt:attr>
        </path>
        <path
            android:pathData="M-7,-26L-15,26M15,-26L7,26M-23,-10H27M-27,10H23"
            android:strokeLineCap="round"
            android:strokeWidth="9">
            <aapt:attr name="android:strokeColor">
                <gradient
                    android:endX="26"
                    android:endY="-26"
                    android:startX="-26"
                    android:startY="26"
                    android:type="linear">
                    <item android:color="#D3CCFF" android:offset="0" />
                    <item android:color="#96E4F5" android:offset="0.34" />
                    <item android:color="#88F0C8" android:offset="0.68" />
                    <item android:color="#D0F965" android:offset="1" />
                </gradient>
            </aapt:attr>
        </path>
    </group>
</vector>
