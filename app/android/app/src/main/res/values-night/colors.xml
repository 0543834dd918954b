<resources>
    <color name="background">#19181C</color>
    <color name="primary">#887BFF</color>
</resources>
