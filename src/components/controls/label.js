import {StyleSheet, Text} from 'react-native';
import {CODE_FONT} from '../../theme/fonts';
import {MAX_FONT_SCALE, TYPOGRAPHY} from '../../theme/metrics';
import {useTheme} from '../context';

/**
 * Interface text. `variant` is a key of TYPOGRAPHY or `code`, and `color` is a
 * key of the theme's colours. `isInBar` limits Dynamic Type and keeps one line.
 */
export function Label({
  variant = 'row',
  color = 'text',
  isInBar,
  style,
  ...props
}) {
  const {colors} = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={
        isInBar ? MAX_FONT_SCALE.bar : MAX_FONT_SCALE.content
      }
      numberOfLines={isInBar ? 1 : undefined}
      {...props}
      style={[styles[variant], {color: colors[color]}, style]}
    />
  );
}

export const CODE_TEXT_STYLE = {
  fontFamily: CODE_FONT.regular,
};

const styles = StyleSheet.create({
  ...TYPOGRAPHY,
  code: {...CODE_TEXT_STYLE, fontSize: 13},
});
