<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="shortcut_text">Texto</string>
    <string name="shortcut_text_long">Nueva nota de texto</string>
    <string name="shortcut_checklist">Lista</string>
    <string name="shortcut_checklist_long">Nueva lista</string>
    <string name="shortcut_audio">Audio</string>
    <string name="shortcut_audio_long">Nueva nota de audio</string>
    <string name="shortcut_sketch">Dibujo</string>
    <string name="shortcut_sketch_long">Nuevo dibujo</string>
</resources>
