import {MAX_FONT_SCALE} from '../../theme/metrics';

export const BODY_FONT_SIZE = 16;
export const BODY_LINE_HEIGHT = 25;
/** The space between paragraphs, and between list items. */
export const BLOCK_GAP = 14;
export const ITEM_GAP = 4;

export const TEXT_PROPS = {maxFontSizeMultiplier: MAX_FONT_SCALE.content};

/** By the cell's role, which is also its HTML class. */
export const CELL_STYLES = {
  cell: {fontSize: 15, lineHeight: 21},
  columnheader: {fontSize: 15, lineHeight: 21, fontWeight: '600'},
};

function createHeadingStyle(fontSize, lineHeight, letterSpacing) {
  return {fontSize, lineHeight, letterSpacing, fontWeight: '700'};
}

/** Returns the style props of the HTML renderer. */
export function createHtmlStyles({colors}) {
  return {
    baseStyle: {
      color: colors.text,
      fontSize: BODY_FONT_SIZE,
      lineHeight: BODY_LINE_HEIGHT,
    },
    tagsStyles: {
      h1: createHeadingStyle(29, 35, -0.6),
      h2: createHeadingStyle(20, 26, -0.2),
      h3: createHeadingStyle(17, 23, 0),
      h4: createHeadingStyle(16, 22, 0),
      h5: createHeadingStyle(14, 20, 0),
      h6: {...createHeadingStyle(14, 20, 0), color: colors.secondaryText},
      strong: {fontWeight: '700'},
      em: {fontStyle: 'italic'},
      s: {textDecorationLine: 'line-through'},
      a: {color: colors.accentText, textDecorationLine: 'underline'},
      blockquote: {color: colors.secondaryText},
    },
    classesStyles: CELL_STYLES,
  };
}
