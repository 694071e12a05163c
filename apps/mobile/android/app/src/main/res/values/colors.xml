<resources>
  <color name="background">#F7F6F2</color>
  <color name="primary">#0F6B57</color>
  <color name="ic_launcher_background">#0F6B57</color>
</resources>
