import {RADIUS, TOUCH_TARGET_SIZE} from '../../theme/metrics';
import {createStylesHook} from '../context';
import {Icon} from './icon';
import {Touchable} from './touchable';

export const ICON_BUTTON_STYLE = {
  alignItems: 'center',
  borderRadius: RADIUS.control,
  height: TOUCH_TARGET_SIZE - 4,
  justifyContent: 'center',
  width: TOUCH_TARGET_SIZE,
};

/** `isActive` is given only for a button that toggles. */
export function IconButton({
  icon,
  label,
  isActive,
  color,
  iconSize = 20,
  style,
  ...props
}) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      aria-selected={isActive}
      hitSlop={{top: 2, bottom: 2}}
      {...props}
      style={[styles.button, isActive && styles.active, style]}>
      <Icon
        glyph={icon}
        size={iconSize}
        color={isActive ? 'accentText' : color}
      />
    </Touchable>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  button: ICON_BUTTON_STYLE,
  active: {backgroundColor: colors.accentTint},
}));
