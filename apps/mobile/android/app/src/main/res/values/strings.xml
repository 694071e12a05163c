<resources>
  <string name="app_name">Pinfold</string>
</resources>
