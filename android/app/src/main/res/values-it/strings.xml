<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="shortcut_text">Testo</string>
    <string name="shortcut_text_long">Nuova nota di testo</string>
    <string name="shortcut_checklist">Lista</string>
    <string name="shortcut_checklist_long">Nuova lista</string>
    <string name="shortcut_audio">Audio</string>
    <string name="shortcut_audio_long">Nuova nota audio</string>
    <string name="shortcut_sketch">Disegno</string>
    <string name="shortcut_sketch_long">Nuovo disegno</string>
</resources>
