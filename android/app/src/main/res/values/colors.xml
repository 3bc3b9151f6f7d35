<?xml version="1.0" encoding="utf-8"?>
<!-- From src/styles/designTokens.json. -->
<resources>
    <color name="background">#F6F7F8</color>
    <color name="accent">#5140C4</color>
    <color name="primary">#252233</color>
    <color name="on_primary">#A8F7C1</color>
    <color name="text_on_header">#252233</color>
    <color name="text_on_header_secondary">#403C55</color>
    <color name="header_card">#FFFFFF</color>
    <color name="on_surface">#252233</color>
    <color name="on_surface_variant">#615E71</color>
    <color name="income">#086B47</color>
    <color name="income_background">#D8F8E8</color>
    <color name="expense">#B9283F</color>
    <color name="expense_background">#FFE6E8</color>
    <color name="default_gradient_start">#D3CCFF</color>
    <color name="default_gradient_center">#96E4F5</color>
    <color name="default_gradient_end">#88F0C8</color>
</resources>
