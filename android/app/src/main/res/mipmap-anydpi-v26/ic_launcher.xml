<?xml version="1.0" encoding="utf-8"?>
<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
    <background android:drawable="@color/teal" />
    <foreground android:drawable="@mipmap/ic_launcher_foreground" />
    <!-- A themed icon takes only the shape. -->
    <monochrome android:drawable="@mipmap/ic_launcher_foreground" />
</adaptive-icon>
