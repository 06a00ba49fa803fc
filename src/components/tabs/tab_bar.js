import {observer} from 'mobx-react';
import {useEffect, useRef, useState} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import Animated, {
  useAnimatedRef,
  useAnimatedScrollHandler,
  useReducedMotion,
  useSharedValue,
} from 'react-native-reanimated';
import {getDirectoryQualifier} from '../../utils/file_names';
import {clamp} from '../../utils/numbers';
import {useStores} from '../context';
import {CommandButton} from '../header/command_button';
import {DraggableRow} from './draggable_row';
import {TabItem} from './tab_item';
import {getTabOffset} from './tab_layout';

/** How much of the next tab shows beside the active one, as a hint of more. */
const PEEK_WIDTH = 24;
/** Of the window's width, so that a long name leaves its close button in view. */
const MAX_TAB_WIDTH_FRACTION = 0.66;

export const TabBar = observer(function TabBar() {
  const {workspace} = useStores();
  const {tabs, activeTab} = workspace;
  const {width: windowWidth} = useWindowDimensions();
  const scrollRef = useAnimatedRef();
  const scrollX = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(event => {
    scrollX.set(event.contentOffset.x);
  });
  const isMotionReduced = useReducedMotion();
  const [scrollWidth, setScrollWidth] = useState(0);
  const [widthsById, setWidthsById] = useState({});
  const [dropCount, setDropCount] = useState(0);

  const hasScrolled = useRef(false);

  const isMeasured = scrollWidth > 0 && tabs.every(tab => tab.id in widthsById);
  const widths = tabs.map(tab => widthsById[tab.id] ?? 0);
  const activeIndex = tabs.indexOf(activeTab);
  const activeStart = getTabOffset(widths, activeIndex);
  const activeEnd = getTabOffset(widths, activeIndex + 1);

  useEffect(() => {
    if (!isMeasured) {
      return;
    }
    const x = clamp(
      scrollX.get(),
      activeEnd + PEEK_WIDTH - scrollWidth,
      activeStart - PEEK_WIDTH,
    );
    // A bar that has just appeared starts at its active tab.
    const animated = hasScrolled.current && !isMotionReduced;
    scrollRef.current?.scrollTo({x: Math.max(x, 0), animated});
    hasScrolled.current = true;
  }, [
    isMeasured,
    activeStart,
    activeEnd,
    scrollWidth,
    scrollRef,
    scrollX,
    isMotionReduced,
  ]);

  const maxTabWidth = windowWidth * MAX_TAB_WIDTH_FRACTION;
  const files = tabs.map(tab => tab.file).filter(Boolean);
  const items = tabs.map(tab => ({
    key: tab.id,
    element: (
      <TabItem
        tab={tab}
        isActive={tab === activeTab}
        maxWidth={maxTabWidth}
        qualifier={tab.file && getDirectoryQualifier(tab.file, files)}
      />
    ),
  }));

  function handleDrop(fromIndex, toIndex) {
    if (workspace.hasTab(tabs[fromIndex])) {
      workspace.moveTab(tabs[fromIndex], toIndex);
    }
    setDropCount(count => count + 1);
  }

  function handleWidthChange(id, width) {
    setWidthsById(known =>
      known[id] === width ? known : {...known, [id]: width},
    );
  }

  return (
    <View style={styles.bar}>
      <Animated.ScrollView
        ref={scrollRef}
        onScroll={handleScroll}
        horizontal
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        onLayout={event => setScrollWidth(event.nativeEvent.layout.width)}>
        <DraggableRow
          key={dropCount}
          items={items}
          widths={widths}
          scroll={{ref: scrollRef, x: scrollX, width: scrollWidth}}
          onDrop={handleDrop}
          onWidthChange={handleWidthChange}
        />
      </Animated.ScrollView>
      <CommandButton id="newTab" />
    </View>
  );
});

const styles = StyleSheet.create({
  bar: {
    alignItems: 'center',
    flexDirection: 'row',
    paddingLeft: 8,
    paddingRight: 6,
  },
});
