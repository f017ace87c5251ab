<resources>
  <color name="accent">#0B7A68</color>
  <color name="background">#F3F7FF</color>
  <color name="brand">#0B7A68</color>
</resources>
