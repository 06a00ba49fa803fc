import Check from 'lucide-react-native/icons/check';
import {StyleSheet, View} from 'react-native';
import {ICON_PROPS} from '../../theme/metrics';
import {Icon} from '../controls/icon';
import {Label} from '../controls/label';
import {Touchable} from '../controls/touchable';

/** One option of a picker, with `children` as a sample under its title. */
export function ChoiceRow({title, titleStyle, isChecked, onPress, children}) {
  return (
    <Touchable
      role="radio"
      aria-label={title}
      aria-checked={isChecked}
      onPress={onPress}
      style={styles.row}>
      <View style={styles.content}>
        <Label style={titleStyle}>{title}</Label>
        {children}
      </View>
      <View style={styles.check}>
        {isChecked && <Icon glyph={Check} color="accentText" />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 12,
  },
  content: {flex: 1, gap: 6},
  check: {width: ICON_PROPS.size},
});
