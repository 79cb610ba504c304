<?xml version="1.0" encoding="utf-8"?>
<!-- These values repeat src/assets/palette.js; a test compares them. -->
<resources>
    <color name="primary">#C4432A</color>
    <color name="background">#F7F3F0</color>
    <color name="surface">#FFFFFF</color>
    <color name="text">#221A17</color>
    <color name="secondary_text">#6F625C</color>
    <color name="outline">#ECE4DF</color>
    <color name="level_high">#1B9A5F</color>
</resources>
