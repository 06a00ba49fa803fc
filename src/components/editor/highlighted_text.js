import {useMemo} from 'react';
import {Text} from 'react-native';
import {splitIntoSpans} from '../../text/languages/tokenize';
import {getDecorationStyles} from '../../theme/decoration_styles';
import {CODE_FONT} from '../../theme/fonts';
import {useTheme} from '../context';
import {CODE_TEXT_STYLE} from '../controls/label';

/** Each token is a nested `Text`, so longer text is shown without colours. */
const MAX_HIGHLIGHTED_LENGTH = 20000;

function getTextStyle({color, isBold, isItalic}, font) {
  const fontFamily = isItalic ? font.italic : font.regular;
  return {...(color && {color}), fontFamily: isBold ? font.bold : fontFamily};
}

/**
 * Shows `text` as the editor would. `font` is an entry of FONTS, and other
 * props go to the outer `Text`.
 */
export function HighlightedText({
  text,
  language,
  font = CODE_FONT,
  style,
  ...props
}) {
  const theme = useTheme();
  const children = useMemo(() => {
    if (text.length > MAX_HIGHLIGHTED_LENGTH) {
      return text;
    }
    const styles = getDecorationStyles(theme).map(decorationStyle =>
      getTextStyle(decorationStyle, font),
    );
    return splitIntoSpans(language, text).map((span, index) =>
      span.type === null ? (
        span.text
      ) : (
        <Text key={index} style={styles[span.type]}>
          {span.text}
        </Text>
      ),
    );
  }, [font, language, text, theme]);
  return (
    <Text
      {...props}
      style={[
        CODE_TEXT_STYLE,
        {color: theme.colors.text, fontFamily: font.regular},
        style,
      ]}>
      {children}
    </Text>
  );
}
