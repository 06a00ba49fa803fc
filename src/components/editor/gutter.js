import {observer} from 'mobx-react';
import {memo} from 'react';
import {Text, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {getGutterDigitCount} from '../../text/gutter';
import {CODE_FONT, getLineNumberFontSize} from '../../theme/fonts';
import {createStylesHook, useStores} from '../context';
import {getLayerOrigin, ScrollLayer} from './scroll_layer';
import {useGutterGesture} from './use_gutter_gesture';

const LEFT_PADDING = 12;
const RIGHT_PADDING = 8;

/** Without a `lineHeight`, the baseline lies one ascent below the top. */
const LineNumber = memo(function LineNumber({
  number,
  baseline,
  fontSize,
  isSelected,
  isCursorLine,
}) {
  const styles = useStyles();
  return (
    <Text
      allowFontScaling={false}
      selectable={false}
      style={[
        styles.number,
        isSelected && styles.selected,
        isCursorLine && styles.cursorLine,
        {
          fontSize,
          top: baseline - fontSize * CODE_FONT.ascent,
        },
      ]}>
      {number}
    </Text>
  );
});

const LineNumbers = observer(function LineNumbers({fontSize, scrollY}) {
  const {viewTab: tab, visibleLines} = useStores().editor;
  if (!tab) {
    return null;
  }
  const {firstLineIndex, lastLineIndex, isCursor} = tab.selectedLines;
  const lines = visibleLines.filter(line => line.baseline !== null);
  const origins = new Set(lines.map(line => getLayerOrigin(line.top)));
  return [...origins].map(origin => (
    <ScrollLayer key={origin} origin={origin} scrollY={scrollY}>
      {lines
        .filter(line => getLayerOrigin(line.top) === origin)
        .map(({lineIndex, baseline}) => (
          <LineNumber
            key={lineIndex}
            number={lineIndex + 1}
            baseline={baseline - origin}
            fontSize={fontSize}
            isSelected={
              lineIndex >= firstLineIndex && lineIndex <= lastLineIndex
            }
            isCursorLine={isCursor && lineIndex === firstLineIndex}
          />
        ))}
    </ScrollLayer>
  ));
});

/** Its width follows from the line count and the font size alone. */
export const Gutter = observer(function Gutter({scrollY, leftInset}) {
  const styles = useStyles();
  const {settings, workspace} = useStores();
  const {gesture, handleLayout} = useGutterGesture(scrollY);
  const fontSize = getLineNumberFontSize(settings.values.fontSize);
  const digitCount = getGutterDigitCount(workspace.activeTab?.lineCount ?? 1);
  const digitsWidth = Math.ceil(digitCount * fontSize * CODE_FONT.advance);
  return (
    <GestureDetector gesture={gesture}>
      <View
        testID="gutter"
        aria-hidden
        collapsable={false}
        onLayout={handleLayout}
        style={[
          styles.gutter,
          {width: leftInset + LEFT_PADDING + digitsWidth + RIGHT_PADDING},
        ]}>
        <LineNumbers fontSize={fontSize} scrollY={scrollY} />
      </View>
    </GestureDetector>
  );
});

const useStyles = createStylesHook(({colors}) => ({
  gutter: {height: '100%'},
  number: {
    color: colors.gutterText,
    fontFamily: CODE_FONT.regular,
    left: 0,
    position: 'absolute',
    right: RIGHT_PADDING,
    textAlign: 'right',
  },
  selected: {color: colors.accentText},
  cursorLine: {fontFamily: CODE_FONT.bold},
}));
