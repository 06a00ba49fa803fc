/* As on the device, each file is a family with its PostScript name. */
@font-face {
  font-family: 'IBMPlexMono-Bold';
  src: url('../assets/fonts/IBMPlexMono-Bold.ttf');
}
@font-face {
  font-family: 'IBMPlexMono-Italic';
  src: url('../assets/fonts/IBMPlexMono-Italic.ttf');
}
@font-face {
  font-family: 'IBMPlexMono-Regular';
  src: url('../assets/fonts/IBMPlexMono-Regular.ttf');
}
@font-face {
  font-family: 'Inter-Bold';
  src: url('../assets/fonts/Inter-Bold.ttf');
}
@font-face {
  font-family: 'Inter-Italic';
  src: url('../assets/fonts/Inter-Italic.ttf');
}
@font-face {
  font-family: 'Inter-Regular';
  src: url('../assets/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: 'JetBrainsMono-Bold';
  src: url('../assets/fonts/JetBrainsMono-Bold.ttf');
}
@font-face {
  font-family: 'JetBrainsMono-Italic';
  src: url('../assets/fonts/JetBrainsMono-Italic.ttf');
}
@font-face {
  font-family: 'JetBrainsMono-Regular';
  src: url('../assets/fonts/JetBrainsMono-Regular.ttf');
}
@font-face {
  font-family: 'Literata-Bold';
  src: url('../assets/fonts/Literata-Bold.ttf');
}
@font-face {
  font-family: 'Literata-Italic';
  src: url('../assets/fonts/Literata-Italic.ttf');
}
@font-face {
  font-family: 'Literata-Regular';
  src: url('../assets/fonts/Literata-Regular.ttf');
}

/*
 * react-native-web's system font stack lists Segoe UI after Apple's font.
 * Defining that name selects Inter wherever Apple's font is absent.
 */
@font-face {
  font-family: 'Segoe UI';
  font-weight: 400;
  src: url('../assets/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: 'Segoe UI';
  font-weight: 400;
  font-style: italic;
  src: url('../assets/fonts/Inter-Italic.ttf');
}
@font-face {
  font-family: 'Segoe UI';
  font-weight: 500;
  src: local('Inter Medium'), url('../assets/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: 'Segoe UI';
  font-weight: 600;
  src: local('Inter SemiBold'), url('../assets/fonts/Inter-Bold.ttf');
}
@font-face {
  font-family: 'Segoe UI';
  font-weight: 700;
  src: url('../assets/fonts/Inter-Bold.ttf');
}
