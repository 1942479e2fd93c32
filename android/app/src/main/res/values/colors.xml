<resources>
  <color name="accentText">#bb87d0</color>
  <color name="brand">#7e13b1</color>
  <color name="page">#1a1a1a</color>
</resources>
