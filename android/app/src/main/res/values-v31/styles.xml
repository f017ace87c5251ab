<resources>
  <!-- From Android 12, the system draws the launcher icon on the window background. -->
  <style name="SplashTheme" parent="AppTheme"/>
</resources>
