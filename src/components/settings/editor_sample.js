import {observer} from 'mobx-react';
import {Text, View} from 'react-native';
import {FONTS, getLineHeight, getLineNumberFontSize} from '../../theme/fonts';
import {RADIUS} from '../../theme/metrics';
import {createStylesHook, useStores} from '../context';
import {CODE_TEXT_STYLE} from '../controls/label';
import {HighlightedText} from '../editor/highlighted_text';

const SAMPLE_LINES = [
  '# Lisbon in March',
  '- [x] Book the **flat**',
  '[times](tram.md) and `keys`',
  '> Four days, one bag.',
];
/** Fixed, so that the font size buttons stay under the finger. */
const TEXT_HEIGHT = 76;

/** As many lines of Markdown as fit, drawn with the current settings. */
export const EditorSample = observer(function EditorSample({style}) {
  const styles = useStyles();
  const {fontFamily, fontSize, lineNumbers} = useStores().settings.values;
  const lineHeight = getLineHeight(fontSize);
  const lines = SAMPLE_LINES.slice(0, Math.floor(TEXT_HEIGHT / lineHeight));
  return (
    <View
      accessible
      role="img"
      aria-label="Sample of the editor"
      style={[styles.card, style]}>
      {lines.map((text, index) => (
        <View key={text} style={[styles.line, {height: lineHeight}]}>
          {lineNumbers && (
            <Text
              allowFontScaling={false}
              style={[
                styles.lineNumber,
                {fontSize: getLineNumberFontSize(fontSize), lineHeight},
              ]}>
              {index + 1}
            </Text>
          )}
          <HighlightedText
            text={text}
            language="markdown"
            font={FONTS[fontFamily]}
            allowFontScaling={false}
            numberOfLines={1}
            style={[styles.text, {fontSize, lineHeight}]}
          />
        </View>
      ))}
    </View>
  );
});

const useStyles = createStylesHook(({colors}) => ({
  card: {
    backgroundColor: colors.background,
    borderColor: colors.border,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    height: TEXT_HEIGHT + 14,
    justifyContent: 'center',
    paddingHorizontal: 14,
  },
  line: {alignItems: 'baseline', flexDirection: 'row', gap: 12},
  lineNumber: {...CODE_TEXT_STYLE, color: colors.gutterText},
  text: {flex: 1},
}));
