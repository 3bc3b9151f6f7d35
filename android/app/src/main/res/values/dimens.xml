<?xml version="1.0" encoding="utf-8"?>
<resources>
    <dimen name="widget_corner_radius">0dp</dimen>
    <item name="widget_dark_gradient_alpha" format="float" type="dimen">0.0</item>
</resources>
