<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="background">#0E1315</color>
    <color name="primary">#8FBCBB</color>
</resources>
