<resources>
    <color name="background">#0c112e</color>
    <color name="accent">#b0c6ff</color>
</resources>
