<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="shortcut_text">文本</string>
    <string name="shortcut_text_long">新建文本笔记</string>
    <string name="shortcut_checklist">清单</string>
    <string name="shortcut_checklist_long">新建清单</string>
    <string name="shortcut_audio">录音</string>
    <string name="shortcut_audio_long">新建录音笔记</string>
    <string name="shortcut_sketch">草图</string>
    <string name="shortcut_sketch_long">新建草图</string>
</resources>
