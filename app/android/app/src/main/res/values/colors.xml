<resources>
    <color name="background">#FFFFFF</color>
    <color name="primary">#4B0FD6</color>
    <color name="icon_background">#19181C</color>
</resources>
