import {processColor} from 'react-native';

/**
 * A command's strings keep NUL, but NSString's UTF-8 decoder drops a leading
 * U+FEFF. This prefix protects it, and SHFEditorView removes the prefix.
 * An unpaired surrogate crosses as U+FFFD, which keeps every offset valid.
 */
const TEXT_PREFIX = '>';

function encodeText(text) {
  return TEXT_PREFIX + text;
}

/** The native view reads an absent field as nil, but a null one as an object. */
function omitEmptyFields(object) {
  return Object.fromEntries(
    Object.entries(object).filter(
      ([, value]) => value !== null && value !== undefined,
    ),
  );
}

/** Returns the `arguments` of a native command from those in docs/platform.md. */
export function encodeCommandArguments(commandArguments) {
  const {text, edit} = commandArguments;
  return omitEmptyFields({
    ...commandArguments,
    text: text === undefined ? null : encodeText(text),
    edit: edit && {
      start: edit.start,
      end: edit.end,
      text: encodeText(edit.text),
    },
  });
}

/** Returns the native `textStyle` prop, with colours as ARGB integers. */
export function createTextStyle({
  font,
  fontSize,
  lineHeight,
  tabWidth,
  colors,
  decorationStyles,
}) {
  return {
    regularFontName: font.regular,
    boldFontName: font.bold,
    italicFontName: font.italic,
    fontSize,
    lineHeight,
    tabWidth,
    textColor: processColor(colors.text),
    cursorColor: processColor(colors.cursor),
    selectionColor: processColor(colors.selection),
    decorationStyles: decorationStyles.map(style =>
      omitEmptyFields({
        color: processColor(style.color),
        backgroundColor: processColor(style.backgroundColor),
        isBold: style.isBold,
        isItalic: style.isItalic,
      }),
    ),
  };
}
