<resources>
  <string name="app_name">Tiltwatch</string>
</resources>