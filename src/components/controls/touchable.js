import {useState} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
import {DISABLED_OPACITY} from '../../theme/metrics';
import {createStylesHook} from '../context';

/** A pressable with the pressed, hovered, focused and disabled looks. */
export function Touchable({isDisabled = false, style, children, ...props}) {
  const styles = useStyles();
  const [isHovered, setHovered] = useState(false);
  const [isFocused, setFocused] = useState(false);
  const [isPointerFocus, setPointerFocus] = useState(false);
  const borderRadius = StyleSheet.flatten(style)?.borderRadius;
  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      onPointerEnter={event =>
        setHovered(event.nativeEvent.pointerType !== 'touch')
      }
      onPointerLeave={() => setHovered(false)}
      onPressIn={() => setPointerFocus(true)}
      onFocus={() => setFocused(true)}
      onBlur={() => {
        setFocused(false);
        setPointerFocus(false);
      }}
      {...props}
      style={({pressed}) => [
        style,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}>
      {({pressed}) => {
        const hasFocusRing = isFocused && !isPointerFocus && !isHovered;
        return (
          <>
            {children}
            {!isDisabled && (pressed || isHovered || hasFocusRing) && (
              <View
                style={[
                  styles.overlay,
                  hasFocusRing && styles.focusRing,
                  {borderRadius},
                ]}
              />
            )}
          </>
        );
      }}
    </Pressable>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  pressed: {opacity: 0.7},
  disabled: {opacity: DISABLED_OPACITY},
  overlay: {
    ...StyleSheet.absoluteFill,
    backgroundColor: colors.highlight,
    pointerEvents: 'none',
  },
  focusRing: {borderColor: colors.accent, borderWidth: 2},
}));
