import {observer} from 'mobx-react';
import {StyleSheet} from 'react-native';
import {formatCount, formatNumber} from '../../utils/numbers';
import {useIsWide, useStores} from '../context';
import {Label} from '../controls/label';

const UNITS = {
  wordCount: 'word',
  lineCount: 'line',
  characterCount: 'character',
};

/** Returns `74 words` or `7 of 16 words`. */
function describeCount({total, selected}, name) {
  const text = formatCount(total[name], UNITS[name]);
  return selected ? `${formatNumber(selected[name])} of ${text}` : text;
}

export const CountsLabel = observer(function CountsLabel() {
  const {counts} = useStores();
  const names = useIsWide() ? Object.keys(UNITS) : ['wordCount'];
  return (
    <Label variant="caption" color="secondaryText" isInBar style={styles.label}>
      {counts.total
        ? names.map(name => describeCount(counts, name)).join(' · ')
        : 'Counting…'}
    </Label>
  );
});

const styles = StyleSheet.create({
  label: {fontVariant: ['tabular-nums']},
});
