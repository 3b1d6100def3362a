<resources>
    <string name="app_name" translatable="false">Posy</string>
</resources>
