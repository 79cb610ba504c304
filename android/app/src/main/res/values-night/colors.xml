<?xml version="1.0" encoding="utf-8"?>
<!-- These values repeat src/assets/palette.js; a test compares them. -->
<resources>
    <color name="primary">#FF9276</color>
    <color name="background">#151110</color>
    <color name="surface">#241E1B</color>
    <color name="text">#F6EFEB</color>
    <color name="secondary_text">#B5A7A0</color>
    <color name="outline">#39302C</color>
    <color name="level_high">#45D08F</color>
</resources>
