<resources>
  <string name="app_name">Mokkiri</string>
</resources>
