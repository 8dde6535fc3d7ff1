<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="shortcut_text">テキスト</string>
    <string name="shortcut_text_long">新しいテキストメモ</string>
    <string name="shortcut_checklist">チェックリスト</string>
    <string name="shortcut_checklist_long">新しいチェックリスト</string>
    <string name="shortcut_audio">音声</string>
    <string name="shortcut_audio_long">新しい音声メモ</string>
    <string name="shortcut_sketch">スケッチ</string>
    <string name="shortcut_sketch_long">新しいスケッチ</string>
</resources>
