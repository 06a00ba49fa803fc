import {RADIUS} from '../../theme/metrics';
import {createStylesHook} from '../context';
import {Label} from './label';
import {Touchable} from './touchable';

/** A small button. `isSelected` is given only for one that toggles. */
export function Chip({title, isSelected, isCode, style, ...props}) {
  const styles = useStyles();
  return (
    <Touchable
      aria-selected={isSelected}
      hitSlop={{top: 6, bottom: 6}}
      {...props}
      style={[styles.chip, isSelected && styles.selected, style]}>
      <Label
        variant={isCode ? 'code' : 'tab'}
        color={isSelected ? 'accentText' : 'text'}
        isInBar>
        {title}
      </Label>
    </Touchable>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  chip: {
    alignItems: 'center',
    backgroundColor: colors.inputBackground,
    borderRadius: RADIUS.control,
    justifyContent: 'center',
    minHeight: 32,
    paddingHorizontal: 12,
  },
  selected: {backgroundColor: colors.accentTint},
}));
