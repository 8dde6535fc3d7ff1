<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="shortcut_text">Текст</string>
    <string name="shortcut_text_long">Новая текстовая заметка</string>
    <string name="shortcut_checklist">Список</string>
    <string name="shortcut_checklist_long">Новый список</string>
    <string name="shortcut_audio">Аудио</string>
    <string name="shortcut_audio_long">Новая аудиозаметка</string>
    <string name="shortcut_sketch">Рисунок</string>
    <string name="shortcut_sketch_long">Новый рисунок</string>
</resources>
