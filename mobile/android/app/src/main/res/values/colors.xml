<resources>
  <color name="splashscreen_background">#FFFFFF</color>
  <color name="iconBackground">#FFCC00</color>
  <color name="colorPrimary">#FFCC00</color>
</resources>