<resources>
    <color name="brand">#0761E0</color>
    <color name="accent">#0761E0</color>
    <color name="canvas">#FCFCFC</color>
</resources>
