import {observer} from 'mobx-react';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {formatCount, formatNumber} from '../../utils/numbers';
import {useIsWide, useStores} from '../context';
import {Label} from '../controls/label';

const MIN_WIDTH_FOR_LONG_FORM = 360;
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
  const separator =
    useWindowDimensions().width < MIN_WIDTH_FOR_LONG_FORM ? '/' : ' of ';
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
