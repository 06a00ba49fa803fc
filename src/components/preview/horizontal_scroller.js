import {useState} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {createStylesHook} from '../context';

/** A smaller overflow hides only a cell's padding. */
const MIN_SHADED_OVERFLOW = 10;

/** Scrolls `children` sideways, and shades the trailing edge while more is beyond it. */
export function HorizontalScroller({children}) {
  const styles = useStyles();
  const [width, setWidth] = useState(Infinity);
  const [contentWidth, setContentWidth] = useState(0);
  const [offset, setOffset] = useState(0);
  return (
    <View>
      <ScrollView
        horizontal
        alwaysBounceHorizontal={false}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
        onContentSizeChange={setContentWidth}
        onScroll={event => setOffset(event.nativeEvent.contentOffset.x)}
        contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
      {contentWidth - offset - width > MIN_SHADED_OVERFLOW && (
        <View style={styles.shade} />
      )}
    </View>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  content: {flexGrow: 1},
  shade: {
    ...StyleSheet.absoluteFill,
    boxShadow: `inset -14px 0 12px -12px ${colors.gutterText}`,
    opacity: 0.35,
    pointerEvents: 'none',
  },
}));
