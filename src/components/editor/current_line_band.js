import {observer} from 'mobx-react';
import {View} from 'react-native';
import {isEmptySelection} from '../../text/edits';
import {createStylesHook, useStores} from '../context';
import {getLayerOrigin, ScrollLayer} from './scroll_layer';

export const CurrentLineBand = observer(function CurrentLineBand({scrollY}) {
  const styles = useStyles();
  const {viewTab: tab, viewport} = useStores().editor;
  if (!viewport || !isEmptySelection(tab.selection)) {
    return null;
  }
  const cursorLineIndex = tab.document.getLineIndex(tab.selection.start);
  const line = viewport.lines.find(
    ({lineIndex}) => lineIndex === cursorLineIndex,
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
