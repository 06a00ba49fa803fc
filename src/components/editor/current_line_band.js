import {observer} from 'mobx-react';
import {View} from 'react-native';
import {createStylesHook, useStores} from '../context';
import {getLayerOrigin, ScrollLayer} from './scroll_layer';

export const CurrentLineBand = observer(function CurrentLineBand({scrollY}) {
  const styles = useStyles();
  const {viewTab: tab, visibleLines} = useStores().editor;
  const line =
    tab?.selectedLines.isCursor &&
    visibleLines.find(
      ({lineIndex}) => lineIndex === tab.selectedLines.firstLineIndex,
    );
  if (!line) {
    return null;
  }
  const origin = getLayerOrigin(line.top);
  return (
    <ScrollLayer key={origin} origin={origin} scrollY={scrollY}>
      <View
        testID="current-line"
        style={[
          styles.band,
          {top: line.top - origin, height: line.bottom - line.top},
        ]}
      />
    </ScrollLayer>
  );
});

const useStyles = createStylesHook(({colors}) => ({
  band: {
    backgroundColor: colors.currentLine,
    left: 0,
    position: 'absolute',
    right: 0,
  },
}));
