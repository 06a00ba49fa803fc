import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import {StyleSheet, View} from 'react-native';
import {TOUCH_TARGET_SIZE} from '../../theme/metrics';
import {IconButton} from '../controls/icon_button';
import {Label} from '../controls/label';

export function SheetHeader({title, subtitle, onBack, onClose}) {
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        {onBack && (
          <IconButton icon={ChevronLeft} label="Back" onPress={onBack} />
        )}
      </View>
      <View style={styles.titles}>
        <Label role="heading" variant="title" isInBar>
          {title}
        </Label>
        {subtitle && (
          <Label variant="caption" color="secondaryText" isInBar>
            {subtitle}
          </Label>
        )}
      </View>
      <IconButton icon={X} label="Close" onPress={onClose} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    minHeight: 56,
    paddingHorizontal: 12,
  },
  side: {width: TOUCH_TARGET_SIZE},
  titles: {alignItems: 'center', flex: 1, gap: 2},
});
