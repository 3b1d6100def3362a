<resources>
    <color name="background">#140E17</color>
    <color name="primary">#FF7D93</color>
</resources>
