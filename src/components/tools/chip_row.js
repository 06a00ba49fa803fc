import {ScrollView, StyleSheet, View} from 'react-native';
import {SCREEN_MARGIN} from '../../theme/metrics';
import {useIsWide} from '../context';
import {Chip} from '../controls/chip';

/** `chips` holds the props of each `Chip`. They wrap when wide, where a mouse may be the only input. */
export function ChipRow({label, chips}) {
  const isWide = useIsWide();
  const children = chips.map((props, index) => (
    <Chip key={index} {...props} style={styles.chip} />
  ));
  if (isWide) {
    return (
      <View role="group" aria-label={label} style={styles.wrapped}>
        {children}
      </View>
    );
  }
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={label}
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chip: {minWidth: 44, paddingHorizontal: 10},
  wrapped: {flexDirection: 'row', flexWrap: 'wrap', gap: 6},
  // The padding keeps the chips' `hitSlop` inside the scroll view.
  scroller: {flexGrow: 0, marginHorizontal: -SCREEN_MARGIN, marginVertical: -6},
  scrollerContent: {
    gap: 6,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 6,
  },
});
