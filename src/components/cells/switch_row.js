import {View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {ANIMATION_DURATION_MS} from '../../theme/metrics';
import {createStylesHook} from '../context';
import {Row} from './row';

const TRACK_WIDTH = 48;
const THUMB_SIZE = 24;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 4;

/** The whole row is the switch, which gives it a large target and one label. */
export function SwitchRow({title, value, onChange}) {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: withTiming(value ? THUMB_TRAVEL : 0, {
          duration: ANIMATION_DURATION_MS,
        }),
      },
    ],
  }));
  return (
    <Row
      role="switch"
      aria-checked={value}
      title={title}
      onPress={() => onChange(!value)}>
      <View style={[styles.track, value && styles.activeTrack]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </Row>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  track: {
    backgroundColor: colors.border,
    borderRadius: THUMB_SIZE,
    padding: 2,
    width: TRACK_WIDTH,
  },
  activeTrack: {backgroundColor: colors.accent},
  thumb: {
    backgroundColor: colors.switchThumb,
    borderRadius: THUMB_SIZE / 2,
    boxShadow: '0 1px 2px rgba(0, 0, 0, 0.2)',
    height: THUMB_SIZE,
    width: THUMB_SIZE,
  },
}));
