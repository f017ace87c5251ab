<resources>
  <string name="app_name">Wird</string>
</resources>