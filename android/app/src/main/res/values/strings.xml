<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="app_name" translatable="false">Hashpenny</string>
    <string name="widget_name">Monthly balance</string>
    <string name="widget_small_description">This month’s balance at a glance.</string>
    <string name="widget_medium_description">Balance, income and expense, with a button to add an entry.</string>
    <string name="widget_empty">Open Hashpenny to see your balance</string>

    <!-- For the widget picker's preview. A placed widget takes its text from the snapshot. -->
    <string name="widget_preview_amount" translatable="false">••••</string>
    <string name="widget_preview_income">Income</string>
    <string name="widget_preview_expense">Expense</string>
</resources>
