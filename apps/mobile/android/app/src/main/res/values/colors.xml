<!-- The same values as in packages/design-tokens. -->
<resources>
  <color name="tiltwatch_background">#F7FBFF</color>
  <color name="tiltwatch_primary">#136BBE</color>
</resources>
