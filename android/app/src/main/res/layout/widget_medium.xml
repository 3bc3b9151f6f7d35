<?xml version="1.0" encoding="utf-8"?>
<FrameLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    style="@style/WidgetRoot"
    android:clipToOutline="true">

    <include layout="@layout/widget_gradient" />

    <LinearLayout
        android:layout_width="match_parent"
        android:layout_height="match_parent"
        android:baselineAligned="false"
        android:orientation="horizontal">

        <FrameLayout
            android:layout_width="0dp"
            android:layout_height="match_parent"
            android:layout_weight="4">

            <include layout="@layout/widget_balance" />

            <ImageButton
                android:id="@+id/add_entry"
                android:layout_width="56dp"
                android:layout_height="56dp"
                android:layout_gravity="top|right"
                android:background="?android:attr/selectableItemBackgroundBorderless"
                android:src="@drawable/widget_add_entry" />
        </FrameLayout>

        <LinearLayout
            android:layout_width="0dp"
            android:layout_height="match_parent"
            android:layout_weight="3"
            android:orientation="vertical"
            android:paddingTop="10dp"
            android:paddingRight="10dp"
            android:paddingBottom="10dp">

            <LinearLayout style="@style/WidgetCard">

                <TextView
                    android:id="@+id/income_label"
                    style="@style/WidgetText.Caption.Card"
                    android:drawableLeft="@drawable/widget_income"
                    android:text="@string/widget_preview_income" />

                <TextView
                    android:id="@+id/income"
                    style="@style/WidgetText.Amount.Card"
                    android:text="@string/widget_preview_amount" />
            </LinearLayout>

            <LinearLayout
                style="@style/WidgetCard"
                android:layout_marginTop="6dp">

                <TextView
                    android:id="@+id/expense_label"
                    style="@style/WidgetText.Caption.Card"
                    android:drawableLeft="@drawable/widget_expense"
                    android:text="@string/widget_preview_expense" />

                <TextView
                    android:id="@+id/expense"
                    style="@style/WidgetText.Amount.Card"
                    android:text="@string/widget_preview_amount" />
            </LinearLayout>
        </LinearLayout>
    </LinearLayout>
</FrameLayout>
