<resources>
    <color name="accent">#1976d2</color>
    <color name="launch_background">#1976d2</color>
    <color name="ic_launcher_background">#1976d2</color>
</resources>
