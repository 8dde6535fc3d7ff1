<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="background">#EDF1F2</color>
    <color name="primary">#2B6A66</color>
    <color name="icon_background">#2B6A66</color>
    <color name="shortcut_background">#CDE8E5</color>
    <color name="shortcut_glyph">#1B4A47</color>
</resources>
