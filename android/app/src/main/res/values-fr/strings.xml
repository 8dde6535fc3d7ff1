<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="shortcut_text">Texte</string>
    <string name="shortcut_text_long">Nouvelle note texte</string>
    <string name="shortcut_checklist">Liste</string>
    <string name="shortcut_checklist_long">Nouvelle liste</string>
    <string name="shortcut_audio">Audio</string>
    <string name="shortcut_audio_long">Nouvelle note audio</string>
    <string name="shortcut_sketch">Croquis</string>
    <string name="shortcut_sketch_long">Nouveau croquis</string>
</resources>
