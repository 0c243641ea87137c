<resources>
  <color name="accent">#2fcb6b</color>
  <color name="background">#1a1a1a</color>
</resources>
