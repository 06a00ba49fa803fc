import {observer} from 'mobx-react';
import {StyleSheet} from 'react-native';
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

export const CountsLabel = observer(function CountsLabel() {
  const {counts} = useStores();
  const names = useIsWide() ? Object.keys(UNITS) : ['wordCount'];
  const separator = useIsCompact() ? '/' : ' of ';
  return (
    <Label variant="caption" color="secondaryText" isInBar style={styles.label}>
      {counts.total
        ? names.map(name => describeCount(counts, name, separator)).join(' · ')
        : 'Counting…'}
    </Label>
  );
});

const styles = StyleSheet.create({
  label: {fontVariant: ['tabular-nums']},
});
