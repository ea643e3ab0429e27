<?xml version="1.0" encoding="utf-8"?>
<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/navy" />
    <item android:drawable="@drawable/ic_mark" android:width="216dp" android:height="216dp" android:gravity="center" />
</layer-list>
