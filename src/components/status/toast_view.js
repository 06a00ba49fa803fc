import X from 'lucide-react-native/icons/x';
import {observer} from 'mobx-react';
import {View} from 'react-native';
import Animated, {FadeIn} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {
  ANIMATION_DURATION_MS,
  RADIUS,
  TOUCH_TARGET_SIZE,
} from '../../theme/metrics';
import {createStylesHook, useStores} from '../context';
import {IconButton} from '../controls/icon_button';
import {Label} from '../controls/label';
import {Touchable} from '../controls/touchable';

const MARGIN = 12;

/**
 * Shows the current toast `bottom` points above its parent's lower edge, or at
 * the top of the window. A modal screen covers the others, and has its own.
 */
export const ToastView = observer(function ToastView({
  bottom = 0,
  isAtTop,
  isInModal = false,
}) {
  const styles = useStyles();
  const {panels, toast} = useStores();
  const {top} = useSafeAreaInsets();
  const hasModalScreen = panels.isOpen('settings') || panels.isOpen('print');
  if (!toast.current || isInModal !== hasModalScreen) {
    return null;
  }
  const {message, detail, action, isPersistent} = toast.current;
  return (
    <View
      style={[
        styles.frame,
        isAtTop ? {top: top + 4} : {bottom: bottom + MARGIN},
      ]}>
      <Animated.View
        role="status"
        entering={FadeIn.duration(ANIMATION_DURATION_MS)}
        style={styles.toast}>
        <View style={styles.texts}>
          <Label color="onToast" style={styles.message}>
            {message}
          </Label>
          {detail ? (
            <Label
              variant="caption"
              color="onToast"
              isInBar
              style={styles.detail}>
              {detail}
            </Label>
          ) : null}
        </View>
        {action && (
          <Touchable
            style={styles.action}
            onPress={() => {
              toast.dismiss();
              action.onPress();
            }}>
            <Label color="toastAction" isInBar style={styles.actionTitle}>
              {action.title}
            </Label>
          </Touchable>
        )}
        {isPersistent && (
          <IconButton
            icon={X}
            iconSize={16}
            color="onToast"
            label="Dismiss"
            hitSlop={{top: 2, bottom: 2, right: 12}}
            style={styles.dismiss}
            onPress={() => toast.dismiss()}
          />
        )}
      </Animated.View>
    </View>
  );
});

const useStyles = createStylesHook(({colors}) => ({
  frame: {
    alignItems: 'center',
    left: MARGIN,
    pointerEvents: 'box-none',
    position: 'absolute',
    right: MARGIN,
    // Above the sheets, whose index is 999.
    zIndex: 1000,
  },
  toast: {
    alignItems: 'center',
    backgroundColor: colors.toast,
    borderRadius: RADIUS.card,
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.22)',
    flexDirection: 'row',
    maxWidth: 448,
    minHeight: TOUCH_TARGET_SIZE,
    paddingLeft: 16,
    paddingRight: 6,
    width: '100%',
  },
  texts: {flex: 1, gap: 2, paddingVertical: 10},
  message: {fontSize: 14},
  detail: {opacity: 0.8},
  action: {
    borderRadius: RADIUS.control,
    height: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
    paddingHorizontal: 10,
  },
  actionTitle: {fontSize: 14, fontWeight: '600'},
  dismiss: {width: 28},
}));
