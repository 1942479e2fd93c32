<resources>
  <string name="app_name">もっきり</string>
</resources>
