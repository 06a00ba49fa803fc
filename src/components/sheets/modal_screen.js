import {Pressable, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {RADIUS} from '../../theme/metrics';
import {createStylesHook, useIsWide, useStores} from '../context';
import {Label} from '../controls/label';
import {ToastView} from '../status/toast_view';

const CARD_MARGIN = 12;

/**
 * The frame of the panel `name`'s screen: full screen when narrow, and a
 * centred card when wide. `leading` and `trailing` are its header's buttons.
 */
export function ModalScreen({name, title, leading, trailing, children}) {
  const styles = useStyles();
  const {panels} = useStores();
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const margin = isWide ? CARD_MARGIN : 0;
  const close = () => panels.close(name);

  return (
    <View
      style={[
        styles.screen,
        !isWide && styles.narrowScreen,
        {
          paddingTop: insets.top + margin,
          paddingBottom: insets.bottom + margin,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}>
      {isWide && (
        <Pressable
          accessible={false}
          focusable={false}
          onPress={close}
          style={styles.backdrop}
        />
      )}
      <View
        role="dialog"
        aria-label={title}
        aria-modal
        accessibilityViewIsModal
        onAccessibilityEscape={close}
        style={[styles.content, isWide && styles.card]}>
        <View style={styles.header}>
          <View style={styles.leading}>{leading}</View>
          <Label role="heading" variant="title" isInBar>
            {title}
          </Label>
          <View style={styles.trailing}>{trailing}</View>
        </View>
        {children}
        <ToastView isInModal />
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  screen: {alignItems: 'center', flex: 1, justifyContent: 'center'},
  narrowScreen: {backgroundColor: colors.toolbarBackground},
  backdrop: {
    ...StyleSheet.absoluteFill,
    backgroundColor: colors.backdrop,
    opacity: 0.35,
  },
  content: {backgroundColor: colors.toolbarBackground, flex: 1, width: '100%'},
  card: {
    borderColor: colors.border,
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
    maxHeight: 780,
    maxWidth: 520,
    overflow: 'hidden',
  },
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    minHeight: 52,
    paddingHorizontal: 8,
  },
  leading: {alignItems: 'flex-start', flex: 1},
  trailing: {alignItems: 'flex-end', flex: 1},
}));
