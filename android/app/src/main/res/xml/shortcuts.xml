<?xml version="1.0" encoding="utf-8"?>
<shortcuts xmlns:android="http://schemas.android.com/apk/res/android">
    <shortcut
        android:icon="@drawable/ic_shortcut_text"
        android:shortcutId="new_text"
        android:shortcutLongLabel="@string/shortcut_text_long"
        android:shortcutShortLabel="@string/shortcut_text">
        <intent
            android:action="android.intent.action.VIEW"
            android:data="privacynotes://new/text"
            android:targetClass="com.privacynotes.mobile.ShortcutActivity"
            android:targetPackage="com.privacynotes.mobile" />
    </shortcut>
    <shortcut
        android:icon="@drawable/ic_shortcut_checklist"
        android:shortcutId="new_checklist"
        android:shortcutLongLabel="@string/shortcut_checklist_long"
        android:shortcutShortLabel="@string/shortcut_checklist">
        <intent
            android:action="android.intent.action.VIEW"
            android:data="privacynotes://new/checklist"
            android:targetClass="com.privacynotes.mobile.ShortcutActivity"
            android:targetPackage="com.privacynotes.mobile" />
    </shortcut>
    <shortcut
        android:icon="@drawable/ic_shortcut_audio"
        android:shortcutId="new_audio"
        android:shortcutLongLabel="@string/shortcut_audio_long"
        android:shortcutShortLabel="@string/shortcut_audio">
        <intent
            android:action="android.intent.action.VIEW"
            android:data="privacynotes://new/audio"
            android:targetClass="com.privacynotes.mobile.ShortcutActivity"
            android:targetPackage="com.privacynotes.mobile" />
    </shortcut>
    <shortcut
        android:icon="@drawable/ic_shortcut_sketch"
        android:shortcutId="new_sketch"
        android:shortcutLongLabel="@string/shortcut_sketch_long"
        android:shortcutShortLabel="@string/shortcut_sketch">
        <intent
            android:action="android.intent.action.VIEW"
            android:data="privacynotes://new/sketch"
            android:targetClass="com.privacynotes.mobile.ShortcutActivity"
            android:targetPackage="com.privacynotes.mobile" />
    </shortcut>
</shortcuts>
