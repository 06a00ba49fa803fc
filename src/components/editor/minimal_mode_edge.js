import Minimize from 'lucide-react-native/icons/minimize-2';
import {observer} from 'mobx-react';
import {StyleSheet, View} from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, {FadeIn, FadeOut} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {scheduleOnRN} from 'react-native-worklets';
import {ANIMATION_DURATION_MS, TOUCH_TARGET_SIZE} from '../../theme/metrics';
import {useStores} from '../context';
import {Button} from '../controls/button';

const STRIP_HEIGHT = 20;

/** The strip above the text, where a swipe, a tap or the pointer shows the exit control. */
export const MinimalModeEdge = observer(function MinimalModeEdge() {
  const {minimalMode} = useStores();
  const {top} = useSafeAreaInsets();
  const showExitControl = () => minimalMode.setExitControlVisible(true);
  const handleGesture = () => {
    'worklet';
    scheduleOnRN(showExitControl);
  };
  const gesture = useCompetingGestures(
    usePanGesture({onActivate: handleGesture}),
    useTapGesture({onActivate: handleGesture}),
  );
  return (
    <>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="button"
          aria-label="Leave minimal mode"
          onAccessibilityTap={() => minimalMode.exit()}
          onPointerEnter={showExitControl}
          style={{height: top + STRIP_HEIGHT}}
        />
      </GestureDetector>
      {minimalMode.isExitControlVisible && (
        <Animated.View
          entering={FadeIn.duration(ANIMATION_DURATION_MS)}
          exiting={FadeOut.duration(ANIMATION_DURATION_MS)}
          style={[styles.control, {top: top + 8}]}>
          <Button
            title="Exit minimal mode"
            icon={Minimize}
            variant="secondary"
            isInBar
            style={styles.button}
            titleStyle={styles.title}
            onPress={() => minimalMode.exit()}
          />
        </Animated.View>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  control: {alignSelf: 'center', position: 'absolute', zIndex: 1},
  button: {
    borderRadius: TOUCH_TARGET_SIZE / 2,
    boxShadow: '0 4px 16px rgba(0, 0, 0, 0.16)',
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: 16,
  },
  title: {fontSize: 14},
});
