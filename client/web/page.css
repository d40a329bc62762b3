@font-face {
  font-family: Inter-Regular;
  src: url('../src/assets/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: Inter-SemiBold;
  src: url('../src/assets/fonts/Inter-SemiBold.ttf');
}
@font-face {
  font-family: Inter-Bold;
  src: url('../src/assets/fonts/Inter-Bold.ttf');
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
  font-display: block;
}

html,
body,
#root {
  height: 100%;
}
body {
  overflow: hidden;
  -webkit-font-smoothing: antialiased;
}
#root {
  display: flex;
}

/* Drawn inside the control, so that no scrolling box clips it. */
:focus-visible {
  outline: 2px solid CanvasText;
  outline-offset: -2px;
}

/* Fields show their focus on their own frame. */
input:focus-visible,
textarea:focus-visible {
  outline: none;
}
