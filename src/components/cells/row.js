import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {StyleSheet, View} from 'react-native';
import {TOUCH_TARGET_SIZE} from '../../theme/metrics';
import {Icon} from '../controls/icon';
import {Label} from '../controls/label';
import {Touchable} from '../controls/touchable';

/**
 * A row of a `Section`. `children` are its trailing control, which `canWrap`
 * moves below the title when both do not fit. `onPress` makes the row a button.
 */
export function Row({
  icon,
  title,
  titleStyle,
  value,
  hasChevron,
  canWrap,
  children,
  ...props
}) {
  const Container = props.onPress ? Touchable : View;
  return (
    <Container {...props} style={[styles.row, canWrap && styles.wrapping]}>
      {icon && <Icon glyph={icon} size={18} color="accentText" />}
      <Label style={[styles.title, titleStyle]}>{title}</Label>
      {value !== undefined && (
        <Label color="secondaryText" style={styles.value}>
          {value}
        </Label>
      )}
      {children}
      {hasChevron && (
        <Icon glyph={ChevronRight} size={16} color="secondaryText" />
      )}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 12,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: 14,
    paddingVertical: 6,
  },
  wrapping: {flexWrap: 'wrap', justifyContent: 'flex-end', rowGap: 6},
  title: {flexGrow: 1, flexShrink: 1},
  value: {flexShrink: 4, textAlign: 'right'},
});
