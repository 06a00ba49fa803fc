import {EditorState} from '@codemirror/state';
import {EditorView} from '@codemirror/view';

/** The props that can move a row. */
export function getLayoutKey(props) {
  const {font, fontSize, lineHeight, tabWidth, wordWrap, contentInsets} = props;
  return JSON.stringify([
    font,
    fontSize,
    lineHeight,
    tabWidth,
    wordWrap,
    contentInsets,
  ]);
}

/** The props that `createAppearance` and the decorations read. */
export function getAppearanceKey(props) {
  const {colors, decorationStyles, isEditable, accessibilityLabel} = props;
  return (
    getLayoutKey(props) +
    JSON.stringify([colors, decorationStyles, isEditable, accessibilityLabel])
  );
}

/** Lays out a sample row, as canvas metrics round differently from the page's. */
function measureSampleRow(fontShorthand) {
  const row = document.createElement('div');
  row.style.cssText = `position: fixed; top: 0; font: ${fontShorthand}`;
  row.innerHTML = '<span>x</span><span style="display: inline-block"></span>';
  document.getElementById('root').append(row);
  const [glyphTop, baseline] = [...row.children].map(
    child => child.getBoundingClientRect().top,
  );
  row.remove();
  return {glyphTop, baseline};
}

const metricsByFont = new Map();

/** Returns how far below the top of a row its glyphs and its baseline are. */
export function measureFont({font, fontSize, lineHeight}) {
  const fontShorthand = `${fontSize}px/${lineHeight}px "${font.regular}"`;
  if (!metricsByFont.has(fontShorthand)) {
    metricsByFont.set(fontShorthand, measureSampleRow(fontShorthand));
  }
  return metricsByFont.get(fontShorthand);
}

/** Returns the extensions that apply `props` to the view. */
export function createAppearance(props) {
  const {colors, contentInsets: insets, isEditable = true} = props;
  const selectionStyle = {background: colors.selection};
  return [
    EditorView.theme({
      '&': {height: '100%', color: colors.text},
      '&.cm-focused': {outline: 'none'},
      '.cm-scroller': {
        overflowX: props.wordWrap ? 'hidden' : 'auto',
        overflowY: 'auto',
        overscrollBehavior: 'none',
        fontFamily: `"${props.font.regular}"`,
        fontSize: `${props.fontSize}px`,
        fontVariantLigatures: 'none',
        lineHeight: `${props.lineHeight}px`,
        userSelect: 'text',
      },
      '.cm-content': {padding: `${insets.top}px 0 ${insets.bottom}px`},
      // UIKit lets spaces hang past the end of a row.
      '.cm-content.cm-lineWrapping': {whiteSpace: 'pre-wrap'},
      '.cm-line': {padding: `0 ${insets.right}px 0 ${insets.left}px`},
      // A bold or italic font must not make its row taller.
      '.cm-line span': {lineHeight: 0},
      '.cm-cursor': {
        borderLeft: `2px solid ${colors.cursor}`,
        marginLeft: '-1px',
      },
      '.cm-selectionBackground': selectionStyle,
      '&.cm-focused > .cm-scroller > .cm-selectionLayer .cm-selectionBackground':
        selectionStyle,
    }),
    props.wordWrap ? EditorView.lineWrapping : [],
    EditorState.tabSize.of(props.tabWidth),
    EditorState.readOnly.of(!isEditable),
    EditorView.editable.of(isEditable),
    EditorView.contentAttributes.of({
      'aria-label': props.accessibilityLabel ?? '',
    }),
    EditorView.scrollMargins.of(() => ({
      left: insets.left,
      right: insets.right,
    })),
  ];
}
