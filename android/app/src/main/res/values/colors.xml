<resources>
    <color name="background">#FFFFFF</color>
    <color name="primary">#D12A45</color>
    <color name="icon_background">#FFF0F3</color>
</resources>
