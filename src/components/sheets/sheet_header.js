import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import {StyleSheet, View} from 'react-native';
import {TOUCH_TARGET_SIZE} from '../../theme/metrics';
import {useIsWide} from '../context';
import {IconButton} from '../controls/icon_button';
import {Label} from '../controls/label';

/** `action` is a trailing control. It replaces Close when narrow. */
export function SheetHeader({
  title,
  subtitle,
  action,
  isCompact,
  onBack,
  onClose,
}) {
  const hasCloseButton = useIsWide() || !action;
  return (
    <View style={[styles.header, isCompact && styles.compactHeader]}>
      <View style={styles.side}>
        {onBack && (
          <IconButton icon={ChevronLeft} label="Back" onPress={onBack} />
        )}
      </View>
      <View style={[styles.titles, action && styles.leadingTitles]}>
        <Label
          role="heading"
          variant="title"
          isInBar
          style={isCompact && styles.compactTitle}>
          {title}
        </Label>
        {subtitle && (
          <Label variant="caption" color="secondaryText" isInBar>
            {subtitle}
          </Label>
        )}
      </View>
      {action}
      {hasCloseButton && (
        <IconButton icon={X} label="Close" onPress={onClose} />
      )}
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
  compactHeader: {minHeight: TOUCH_TARGET_SIZE, paddingLeft: 4},
  side: {width: TOUCH_TARGET_SIZE},
  titles: {alignItems: 'center', flex: 1, gap: 2},
  leadingTitles: {alignItems: 'stretch', gap: 0},
  compactTitle: {fontSize: 15},
});
