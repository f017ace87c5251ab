<resources>
  <string name="app_name">Вирд</string>
</resources>
