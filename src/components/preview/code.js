import {Text, View} from 'react-native';
import {getFenceLanguage} from '../../text/languages/fence';
import {RADIUS} from '../../theme/metrics';
import {createStylesHook} from '../context';
import {CODE_TEXT_STYLE} from '../controls/label';
import {HighlightedText} from '../editor/highlighted_text';
import {TEXT_PROPS} from './typography';

const INLINE_FONT_SCALE = 0.875;
/** Nested text takes no padding on iOS, so narrow no-break spaces stand in. */
const INLINE_PADDING = '\u202F';

export function InlineCode({tnode, style}) {
  const styles = useStyles();
  const fontSize = style.fontSize * INLINE_FONT_SCALE;
  return (
    <Text {...TEXT_PROPS} style={style}>
      <Text style={styles.inline}>
        {INLINE_PADDING}
        <Text style={[styles.inlineText, {fontSize}]}>{tnode.data}</Text>
        {INLINE_PADDING}
      </Text>
    </Text>
  );
}

/** The parts of a split code block join into one card. */
export function CodeBlock({tnode: {attributes}}) {
  const styles = useStyles();
  const code = attributes['data-code'];
  return (
    <View
      style={[
        styles.block,
        !('data-continuation' in attributes) && styles.top,
        !('data-split' in attributes) && styles.bottom,
      ]}>
      {code !== '' && (
        <HighlightedText
          {...TEXT_PROPS}
          selectable
          // A final empty line has no height without a character.
          text={code.endsWith('\n') ? `${code} ` : code}
          language={getFenceLanguage(attributes['data-info'])}
          style={styles.blockText}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  inline: {backgroundColor: colors.highlight, borderRadius: 5},
  inlineText: {...CODE_TEXT_STYLE, letterSpacing: 0},
  block: {backgroundColor: colors.toolbarBackground, paddingHorizontal: 14},
  top: {
    borderTopLeftRadius: RADIUS.control,
    borderTopRightRadius: RADIUS.control,
    paddingTop: 12,
  },
  bottom: {
    borderBottomLeftRadius: RADIUS.control,
    borderBottomRightRadius: RADIUS.control,
    paddingBottom: 12,
  },
  blockText: {fontSize: 13, lineHeight: 20},
}));
