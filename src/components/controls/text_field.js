import {useState} from 'react';
import {TextInput, View} from 'react-native';
import {MAX_FONT_SCALE, RADIUS} from '../../theme/metrics';
import {createStylesHook, useTheme} from '../context';
import {Icon} from './icon';
import {CODE_TEXT_STYLE} from './label';

/**
 * A field for literal text, without autocorrection. `children` appear inside
 * its trailing edge, and other props, `ref` included, go to the `TextInput`.
 */
export function TextField({
  label,
  icon,
  isCode = true,
  isInvalid,
  style,
  children,
  ...props
}) {
  const styles = useStyles();
  const {colors, scheme} = useTheme();
  const [isFocused, setFocused] = useState(false);
  return (
    <View
      style={[
        styles.field,
        isFocused && styles.focused,
        isInvalid && styles.invalid,
        style,
      ]}>
      {icon && <Icon glyph={icon} size={16} color="secondaryText" />}
      <TextInput
        aria-label={label}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        smartInsertDelete={false}
        hitSlop={{top: 6, bottom: 6}}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={MAX_FONT_SCALE.bar}
        placeholderTextColor={colors.secondaryText}
        selectionColor={colors.accent}
        {...props}
        onFocus={event => {
          setFocused(true);
          props.onFocus?.(event);
        }}
        onBlur={event => {
          setFocused(false);
          props.onBlur?.(event);
        }}
        style={[styles.input, isCode && Boolean(props.value) && styles.code]}
      />
      {children}
    </View>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  field: {
    alignItems: 'center',
    backgroundColor: colors.inputBackground,
    borderColor: colors.inputBackground,
    borderRadius: RADIUS.control,
    borderWidth: 1.5,
    flexDirection: 'row',
    gap: 8,
    height: 40,
    paddingHorizontal: 10,
  },
  focused: {borderColor: colors.accent},
  invalid: {borderColor: colors.danger},
  input: {
    alignSelf: 'stretch',
    color: colors.text,
    flex: 1,
    fontSize: 15,
    minWidth: 0,
    padding: 0,
  },
  code: {...CODE_TEXT_STYLE, fontSize: 14},
}));
