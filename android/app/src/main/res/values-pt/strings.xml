<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="shortcut_text">Texto</string>
    <string name="shortcut_text_long">Nova nota de texto</string>
    <string name="shortcut_checklist">Lista</string>
    <string name="shortcut_checklist_long">Nova lista</string>
    <string name="shortcut_audio">Áudio</string>
    <string name="shortcut_audio_long">Nova nota de áudio</string>
    <string name="shortcut_sketch">Desenho</string>
    <string name="shortcut_sketch_long">Novo desenho</string>
</resources>
