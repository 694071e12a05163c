<resources>
  <color name="background">#0E1412</color>
  <color name="primary">#62D2B2</color>
</resources>
