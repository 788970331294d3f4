@import '@fontsource/inter/400.css';
@import '@fontsource/inter/500.css';
@import '@fontsource/inter/600.css';

@font-face {
  font-family: Feather;
  font-display: block;
  src: url('@react-native-vector-icons/feather/fonts/Feather.ttf');
}

html,
body,
#app {
  height: 100%;
  margin: 0;
  overflow: hidden;
  color-scheme: light dark;
  -webkit-font-smoothing: antialiased;
}

#app {
  display: flex;
}

#app:empty {
  background: #f0593f;
}

/* Drawn inside, in two tones, so that it shows on any control and no card clips it. */
:focus-visible {
  outline: 2px solid CanvasText;
  outline-offset: -2px;
  box-shadow: inset 0 0 0 4px Canvas;
}

/* A field's own box shows its focus. */
input:focus-visible,
[tabindex='-1']:focus-visible {
  outline: none;
  box-shadow: none;
}

::selection {
  background: rgb(240 89 63 / 25%);
}
