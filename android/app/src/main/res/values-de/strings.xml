<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="widget_name">Monatssaldo</string>
    <string name="widget_small_description">Der Saldo dieses Monats auf einen Blick.</string>
    <string name="widget_medium_description">Saldo, Einnahmen und Ausgaben, mit einer Taste für neue Einträge.</string>
    <string name="widget_empty">Öffne Hashpenny, um deinen Saldo zu sehen</string>
    <string name="widget_preview_income">Einnahmen</string>
    <string name="widget_preview_expense">Ausgaben</string>
</resources>
