import {useEffect, useState} from 'react';
import {View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import Animated, {
  scrollTo,
  useAnimatedStyle,
  useDerivedValue,
  useFrameCallback,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {ANIMATION_DURATION_MS, RADIUS} from '../../theme/metrics';
import {createStylesHook} from '../context';
import {getDropIndex, getNeighborShift, getTabOffset} from './tab_layout';

const LONG_PRESS_MS = 300;
const EDGE_WIDTH = 48;
/** In points per millisecond. */
const EDGE_SCROLL_SPEED = 0.5;

function DraggableItem({
  index,
  widths,
  drag,
  scrollX,
  isLifted,
  onDragStart,
  onDrop,
  onWidthChange,
  children,
}) {
  const styles = useStyles();
  const {draggedIndex, dropIndex, translation, pointer} = drag;
  const gesture = usePanGesture({
    activateAfterLongPress: LONG_PRESS_MS,
    onActivate: event => {
      'worklet';
      const startX = getTabOffset(widths, index) + event.x - scrollX.get();
      pointer.set({startX, startScrollX: scrollX.get(), x: startX});
      draggedIndex.set(index);
      scheduleOnRN(onDragStart);
    },
    onUpdate: event => {
      'worklet';
      const start = pointer.get();
      pointer.set({...start, x: start.startX + event.translationX});
    },
    onDeactivate: () => {
      'worklet';
      scheduleOnRN(onDrop, index, dropIndex.get());
    },
  });
  const dragStyle = useAnimatedStyle(() => {
    const isDragged = draggedIndex.get() === index;
    const shift = getNeighborShift(
      widths,
      index,
      draggedIndex.get(),
      dropIndex.get(),
    );
    const timing = {duration: ANIMATION_DURATION_MS};
    return {
      zIndex: isDragged ? 1 : 0,
      transform: [
        {translateX: isDragged ? translation.get() : withTiming(shift, timing)},
        {scale: withTiming(isDragged ? 1.06 : 1, timing)},
      ],
    };
  });
  return (
    <GestureDetector gesture={gesture} touchAction="pan-x">
      <Animated.View
        onLayout={event => onWidthChange(event.nativeEvent.layout.width)}
        style={[styles.item, dragStyle]}>
        <View style={[styles.content, isLifted && styles.lifted]}>
          {children}
        </View>
      </Animated.View>
    </GestureDetector>
  );
}

/**
 * Lets a long press drag one of `items`, `[{key, element}]`, along the scroll
 * view of `scroll`. Remount it after `onDrop(fromIndex, toIndex)`: the new order
 * and the cleared offsets then appear in one frame.
 */
export function DraggableRow({items, widths, scroll, onDrop, onWidthChange}) {
  const {ref: scrollRef, x: scrollX, width: scrollWidth} = scroll;
  const styles = useStyles();
  const [liftedKey, setLiftedKey] = useState(null);
  const isDragging = liftedKey !== null;
  const draggedIndex = useSharedValue(-1);
  /** The touch, in the scroll view's frame. */
  const pointer = useSharedValue({startX: 0, startScrollX: 0, x: 0});
  const translation = useDerivedValue(() => {
    const {startX, startScrollX, x} = pointer.get();
    return draggedIndex.get() < 0
      ? 0
      : x - startX + scrollX.get() - startScrollX;
  });
  const dropIndex = useDerivedValue(() =>
    getDropIndex(widths, draggedIndex.get(), translation.get()),
  );

  const maxScrollX = Math.max(
    getTabOffset(widths, widths.length) - scrollWidth,
    0,
  );
  const edgeScroll = useFrameCallback(({timeSincePreviousFrame}) => {
    const {startX, x} = pointer.get();
    const isAtLeft = x < Math.min(EDGE_WIDTH, startX);
    const isAtRight = x > Math.max(scrollWidth - EDGE_WIDTH, startX);
    if (isAtLeft || isAtRight) {
      const distance = EDGE_SCROLL_SPEED * (timeSincePreviousFrame ?? 0);
      const target = scrollX.get() + (isAtLeft ? -distance : distance);
      scrollTo(scrollRef, Math.min(Math.max(target, 0), maxScrollX), 0, false);
    }
  }, false);
  useEffect(() => edgeScroll.setActive(isDragging), [edgeScroll, isDragging]);

  return (
    <View role="tablist" style={styles.row}>
      {items.map(({key, element}, index) => (
        <DraggableItem
          key={key}
          index={index}
          widths={widths}
          drag={{draggedIndex, dropIndex, translation, pointer}}
          scrollX={scrollX}
          isLifted={key === liftedKey}
          onDragStart={() => setLiftedKey(key)}
          onDrop={onDrop}
          onWidthChange={width => onWidthChange(key, width)}>
          {element}
        </DraggableItem>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  row: {flexDirection: 'row'},
  item: {paddingHorizontal: 1, paddingVertical: 5},
  content: {borderRadius: RADIUS.control},
  lifted: {
    boxShadow: `0 0 0 1px ${colors.accent}, 0 1px 4px rgba(0, 0, 0, 0.3)`,
  },
}));
