function createFont(title, name) {
  return {
    title,
    regular: `${name}-Regular`,
    bold: `${name}-Bold`,
    italic: `${name}-Italic`,
  };
}

/**
 * The bundled fonts, by setting value. Each face is a PostScript name. React
 * Native cannot turn contextual ligatures off, so the files of JetBrains Mono
 * and Inter have an empty `calt` feature, and `->` stays two characters.
 */
export const FONTS = {
  'jetbrains-mono': createFont('JetBrains Mono', 'JetBrainsMono'),
  'ibm-plex-mono': createFont('IBM Plex Mono', 'IBMPlexMono'),
  inter: createFont('Inter', 'Inter'),
  literata: createFont('Literata', 'Literata'),
};

/** The interface's font for code and line numbers, with its metrics in em. */
export const CODE_FONT = {
  ...FONTS['jetbrains-mono'],
  advance: 0.6,
  ascent: 1.02,
};

export const MIN_FONT_SIZE = 10;
export const MAX_FONT_SIZE = 32;

export function getLineHeight(fontSize) {
  return Math.round(fontSize * 1.55);
}

export function getLineNumberFontSize(fontSize) {
  return Math.round(fontSize * 0.86);
}
