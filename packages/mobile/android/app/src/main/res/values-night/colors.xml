<resources>
    <color name="accent">#5AABFF</color>
    <color name="canvas">#1C1C1E</color>
</resources>
