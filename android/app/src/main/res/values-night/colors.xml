<resources>
  <color name="accent">#22B59B</color>
  <color name="background">#000000</color>
</resources>
