html,
body {
  height: 100%;
  margin: 0;
  overflow: clip;
  overscroll-behavior: none;
}

#root {
  position: fixed;
  inset: 0;
  display: flex;
  flex-direction: column;
  overflow: clip;
  user-select: none;
  text-rendering: geometricPrecision;
  -webkit-font-smoothing: antialiased;
}

/* Scroll indicators take no space on the device. */
* {
  scrollbar-width: none;
  -webkit-tap-highlight-color: transparent;
}

input,
textarea {
  outline: none;
}
