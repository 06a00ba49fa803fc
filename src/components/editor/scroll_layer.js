import {StyleSheet} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';

const LAYER_HEIGHT = 65536;

/**
 * Returns the origin of the layer that holds content coordinate `y`. Layout
 * uses 32-bit floats, which would misplace rows millions of points down.
 */
export function getLayerOrigin(y) {
  return Math.floor(y / LAYER_HEIGHT) * LAYER_HEIGHT;
}

/** Moves with the text on the UI thread. Its children's `top` is relative to `origin`. */
export function ScrollLayer({origin, scrollY, children}) {
  const scrollStyle = useAnimatedStyle(() => ({
    transform: [{translateY: origin - scrollY.get()}],
  }));
  return (
    <Animated.View style={[styles.layer, scrollStyle]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  layer: {...StyleSheet.absoluteFill, pointerEvents: 'none'},
});
