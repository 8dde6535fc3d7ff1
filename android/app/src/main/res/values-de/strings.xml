<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="shortcut_text">Text</string>
    <string name="shortcut_text_long">Neue Textnotiz</string>
    <string name="shortcut_checklist">Checkliste</string>
    <string name="shortcut_checklist_long">Neue Checkliste</string>
    <string name="shortcut_audio">Audio</string>
    <string name="shortcut_audio_long">Neue Audionotiz</string>
    <string name="shortcut_sketch">Skizze</string>
    <string name="shortcut_sketch_long">Neue Skizze</string>
</resources>
