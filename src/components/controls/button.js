import {RADIUS, TOUCH_TARGET_SIZE} from '../../theme/metrics';
import {createStylesHook} from '../context';
import {Icon} from './icon';
import {Label} from './label';
import {Touchable} from './touchable';

const TITLE_COLORS = {
  primary: 'onAccent',
  secondary: 'text',
  text: 'accentText',
};

/** `variant` is `primary`, `secondary` or `text`. `isInBar` is as for `Label`. */
export function Button({
  title,
  icon,
  variant = 'primary',
  isInBar,
  style,
  titleStyle,
  ...props
}) {
  const styles = useStyles();
  const color = TITLE_COLORS[variant];
  return (
    <Touchable {...props} style={[styles.button, styles[variant], style]}>
      {icon && <Icon glyph={icon} color={color} size={18} strokeWidth={2} />}
      <Label
        variant="button"
        color={color}
        isInBar={isInBar}
        style={[styles.title, titleStyle]}>
        {title}
      </Label>
    </Touchable>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  button: {
    alignItems: 'center',
    borderRadius: RADIUS.card,
    flexDirection: 'row',
    gap: 8,
    justifyContent: 'center',
    minHeight: 50,
    paddingHorizontal: 12,
    paddingVertical: 8,
  },
  primary: {backgroundColor: colors.accent},
  secondary: {
    backgroundColor: colors.surfaceBackground,
    borderColor: colors.border,
    borderWidth: 1,
  },
  text: {
    borderRadius: RADIUS.control,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: 8,
  },
  title: {flexShrink: 1, textAlign: 'center'},
}));
