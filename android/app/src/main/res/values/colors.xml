<resources>
  <color name="accent">#087a36</color>
  <color name="background">#f4f4f5</color>
  <color name="icon_accent">#2fcb6b</color>
  <color name="icon_background">#1d2320</color>
</resources>
