import {observer} from 'mobx-react';
import {StyleSheet, View} from 'react-native';
import {formatCount, formatNumber} from '../../utils/numbers';
import {useIsCompact, useIsWide, useStores} from '../context';
import {Label} from '../controls/label';

const UNITS = {
  wordCount: 'word',
  lineCount: 'line',
  characterCount: 'character',
};

/** Returns `74 words`, or `7 of 16 words` with `separator` ` of `. */
function describeCount({total, selected}, name, separator) {
  const text = formatCount(total[name], UNITS[name]);
  return selected ? `${formatNumber(selected[name])}${separator}${text}` : text;
}

/** Shows as many whole counts as fit: the others wrap to a row that is clipped. */
export const CountsLabel = observer(function CountsLabel({rowHeight}) {
  const {counts} = useStores();
  const names = useIsWide() ? Object.keys(UNITS) : ['wordCount'];
  const separator = useIsCompact() ? '/' : ' of ';
  const texts = counts.total
    ? names.map(name => describeCount(counts, name, separator))
    : ['Counting…'];
  return (
    <View accessible style={[styles.rows, {height: rowHeight}]}>
      {/* The first item of a row never wraps, so it is not a count. */}
      <View style={[styles.spacer, {height: rowHeight}]} />
      {texts.map((text, index) => (
        <Label
          key={index}
          variant="caption"
          color="secondaryText"
          isInBar
          style={styles.label}>
          {index === 0 ? text : `\u00A0· ${text}`}
        </Label>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  rows: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    overflow: 'hidden',
  },
  spacer: {width: 8},
  label: {fontVariant: ['tabular-nums']},
});
