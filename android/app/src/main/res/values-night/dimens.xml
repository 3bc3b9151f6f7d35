<?xml version="1.0" encoding="utf-8"?>
<resources>
    <item name="widget_dark_gradient_alpha" format="float" type="dimen">1.0</item>
</resources>
