<resources>
  <string name="app_name">Vird</string>
</resources>
