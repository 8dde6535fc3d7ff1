<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="shortcut_text">نص</string>
    <string name="shortcut_text_long">ملاحظة نصية جديدة</string>
    <string name="shortcut_checklist">قائمة</string>
    <string name="shortcut_checklist_long">قائمة جديدة</string>
    <string name="shortcut_audio">صوت</string>
    <string name="shortcut_audio_long">ملاحظة صوتية جديدة</string>
    <string name="shortcut_sketch">رسم</string>
    <string name="shortcut_sketch_long">رسم جديد</string>
</resources>
