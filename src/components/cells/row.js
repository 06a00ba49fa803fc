import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {StyleSheet, View} from 'react-native';
import {TOUCH_TARGET_SIZE} from '../../theme/metrics';
import {Icon} from '../controls/icon';
import {Label} from '../controls/label';
import {Touchable} from '../controls/touchable';

/** A row of a `Section`. `children` are its trailing control; `onPress` makes it a button. */
export function Row({
  icon,
  title,
  titleStyle,
  value,
  hasChevron,
  children,
  ...props
}) {
  const Container = props.onPress ? Touchable : View;
  return (
    <Container {...props} style={styles.row}>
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
  title: {flexGrow: 1, flexShrink: 1},
  value: {flexShrink: 4, textAlign: 'right'},
});
