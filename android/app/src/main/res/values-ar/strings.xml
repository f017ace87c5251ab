<resources>
  <string name="app_name">وِرد</string>
</resources>
