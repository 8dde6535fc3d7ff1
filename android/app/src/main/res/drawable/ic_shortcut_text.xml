<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="48dp"
    android:height="48dp"
    android:viewportWidth="48"
    android:viewportHeight="48">
    <path
        android:fillColor="@color/shortcut_background"
        android:pathData="M2,24A22,22 0 0 1 46,24A22,22 0 0 1 2,24Z" />
    <path
        android:pathData="M16,18H32M16,24H32M16,30H26"
        android:strokeColor="@color/shortcut_glyph"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="2" />
</vector>
