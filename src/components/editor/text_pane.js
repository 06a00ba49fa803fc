import {observer} from 'mobx-react';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  useAnimatedScrollHandler,
  useSharedValue,
} from 'react-native-reanimated';
import {SCREEN_MARGIN} from '../../theme/metrics';
import {useStores} from '../context';
import {CurrentLineBand} from './current_line_band';
import {Gutter} from './gutter';
import {TextSurface} from './text_surface';

const GUTTER_GAP = 6;
const MINIMAL_MARGIN = 24;
const MINIMAL_COLUMN_WIDTH_EM = 44;

/** The gutter and the text view, over the current line's band. */
export const TextPane = observer(function TextPane({leftInset, rightInset}) {
  const {minimalMode, settings} = useStores();
  const [width, setWidth] = useState(0);
  const scrollY = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(event => {
    scrollY.set(event.contentOffset.y);
  });

  const isMinimal = minimalMode.isActive;
  const hasGutter = settings.values.lineNumbers && !isMinimal;
  const columnWidth = settings.values.fontSize * MINIMAL_COLUMN_WIDTH_EM;
  const getMargin = inset =>
    isMinimal
      ? Math.max(inset + MINIMAL_MARGIN, Math.round((width - columnWidth) / 2))
      : inset + SCREEN_MARGIN;
  return (
    <View
      style={styles.pane}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      {!isMinimal && <CurrentLineBand scrollY={scrollY} />}
      {hasGutter && <Gutter scrollY={scrollY} leftInset={leftInset} />}
      <TextSurface
        leftMargin={hasGutter ? GUTTER_GAP : getMargin(leftInset)}
        rightMargin={getMargin(rightInset)}
        onScroll={handleScroll}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  pane: {flex: 1, flexDirection: 'row', overflow: 'hidden'},
});
