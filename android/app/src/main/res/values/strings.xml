<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="app_name" translatable="false">Privacy Notes</string>
    <string name="shortcut_text">Text</string>
    <string name="shortcut_text_long">New text note</string>
    <string name="shortcut_checklist">Checklist</string>
    <string name="shortcut_checklist_long">New checklist</string>
    <string name="shortcut_audio">Audio</string>
    <string name="shortcut_audio_long">New audio note</string>
    <string name="shortcut_sketch">Sketch</string>
    <string name="shortcut_sketch_long">New sketch</string>
</resources>
