<?xml version="1.0" encoding="utf-8"?>
<!-- From src/styles/designTokens.json. -->
<resources>
    <color name="background">#13111B</color>
    <color name="accent">#C5BCFF</color>
    <color name="primary">#A8F7C1</color>
    <color name="on_primary">#1B1926</color>
    <color name="text_on_header">#FFFFFF</color>
    <color name="text_on_header_secondary">#E9E8F3</color>
    <color name="header_card">#1B1927</color>
    <color name="on_surface">#F5F4FA</color>
    <color name="on_surface_variant">#B1AEC3</color>
    <color name="income">#7CEBB4</color>
    <color name="income_background">#1A4135</color>
    <color name="expense">#FFA3AD</color>
    <color name="expense_background">#4D2633</color>
    <color name="default_gradient_start">#483480</color>
    <color name="default_gradient_center">#124A7B</color>
    <color name="default_gradient_end">#005A5B</color>
</resources>
