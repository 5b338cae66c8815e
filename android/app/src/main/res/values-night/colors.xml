<resources>
    <color name="accent">#90caf9</color>
    <color name="launch_background">#16324f</color>
</resources>
