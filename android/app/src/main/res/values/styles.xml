<resources>

    <style name="BaseAppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <!-- Tints the text cursor, the selection handles and the time picker dialog. -->
        <item name="colorAccent">@color/accent</item>
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="android:navigationBarColor">@color/launch_background</item>
        <item name="android:statusBarColor">@color/launch_background</item>
        <!-- Visible until the app's opaque root view covers it. -->
        <item name="android:windowBackground">@drawable/launch_screen</item>
        <!-- False selects light status bar icons. -->
        <item name="android:windowLightStatusBar">false</item>
    </style>

    <style name="AppTheme" parent="BaseAppTheme" />

</resources>
