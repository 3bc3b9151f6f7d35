<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="widget_name">이번 달 잔액</string>
    <string name="widget_small_description">이번 달 잔액을 한눈에 확인해요.</string>
    <string name="widget_medium_description">잔액, 수입, 지출을 확인하고 바로 내역을 추가해요.</string>
    <string name="widget_empty">잔액을 보려면 Hashpenny를 여세요</string>
    <string name="widget_preview_income">수입</string>
    <string name="widget_preview_expense">지출</string>
</resources>
