import {View} from 'react-native';
import {RADIUS, TOUCH_TARGET_SIZE} from '../../theme/metrics';
import {createStylesHook} from '../context';
import {Label} from './label';
import {Touchable} from './touchable';

/** `options` is `[{value, title}]`. With `isFullWidth` the segments share the width equally. */
export function SegmentedControl({
  label,
  options,
  value,
  onChange,
  isFullWidth,
}) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => (
        <Touchable
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          hitSlop={{top: 8, bottom: 8}}
          onPress={() => onChange(option.value)}
          style={[
            styles.segment,
            isFullWidth && styles.fullWidth,
            option.value === value && styles.selected,
          ]}>
          <Label variant="tab" isInBar>
            {option.title}
          </Label>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  track: {
    backgroundColor: colors.inputBackground,
    borderRadius: RADIUS.control,
    flexDirection: 'row',
    padding: 2,
  },
  segment: {
    alignItems: 'center',
    borderColor: 'transparent',
    borderRadius: RADIUS.control - 2,
    borderWidth: 1,
    justifyContent: 'center',
    minHeight: 28,
    minWidth: TOUCH_TARGET_SIZE,
    paddingHorizontal: 10,
  },
  fullWidth: {flex: 1},
  selected: {
    backgroundColor: colors.surfaceBackground,
    borderColor: colors.border,
  },
}));
