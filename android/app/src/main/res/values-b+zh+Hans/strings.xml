<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="shortcut_text">文本</string>
    <string name="shortcut_text_long">新建文本笔记</string>
    <string name="shortcut_checklist">清单</string>
    <string name="shortcut_checklist_long">新建清单</string>
    <string name="shortcut_audio">语音</string>
    <string name="shortcut_audio_long">新建语音笔记</string>
    <string name="shortcut_sketch">涂鸦</string>
    <string name="shortcut_sketch_long">新建涂鸦</string>
</resources>
