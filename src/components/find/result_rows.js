import FileX from 'lucide-react-native/icons/file-x';
import {observer} from 'mobx-react';
import {ActivityIndicator, Text, useWindowDimensions, View} from 'react-native';
import {getFileErrorMessage} from '../../stores/file_messages';
import {formatMatchCount} from '../../stores/find/replacer';
import {createSnippet} from '../../text/find/snippet';
import {getGutterDigitCount} from '../../text/gutter';
import {CODE_FONT} from '../../theme/fonts';
import {MAX_FONT_SCALE, RADIUS, TOUCH_TARGET_SIZE} from '../../theme/metrics';
import {formatNumber} from '../../utils/numbers';
import {createStylesHook, useTheme} from '../context';
import {Icon} from '../controls/icon';
import {Label} from '../controls/label';
import {Touchable} from '../controls/touchable';

const PADDING = 14;
const GAP = 10;
const FONT_SIZE = 13;
const MIN_DIGIT_COUNT = 3;

export const TabHeader = observer(function TabHeader({tab, count}) {
  const styles = useStyles();
  const {displayName} = tab;
  return (
    <View
      accessible
      role="heading"
      aria-label={
        count ? `${displayName}, ${formatMatchCount(count)}` : displayName
      }
      style={styles.header}>
      <Label variant="tab" isInBar ellipsizeMode="middle" style={styles.name}>
        {displayName}
      </Label>
      {count > 0 && (
        <Label variant="heading" color="secondaryText" isInBar>
          {formatNumber(count)}
        </Label>
      )}
    </View>
  );
});

/** Match `index` of a tab, drawn as one row of that tab's card, which is `width` wide. */
export function MatchRow({tabMatches, index, width, isCurrent, onPress}) {
  const styles = useStyles();
  const {fontScale} = useWindowDimensions();
  const {search, count} = tabMatches;
  const {document} = search;
  const advance =
    FONT_SIZE * CODE_FONT.advance * Math.min(fontScale, MAX_FONT_SCALE.bar);
  const digitCount = getGutterDigitCount(document.lineCount);
  const numberWidth = Math.ceil(
    Math.max(digitCount, MIN_DIGIT_COUNT) * advance,
  );
  const {line, before, matchText, after} = createSnippet(
    document,
    search.getMatchAt(index),
    Math.floor((width - numberWidth - GAP - 2 * PADDING) / advance),
  );
  return (
    <Touchable
      aria-label={`Line ${line}: ${before}${matchText}${after}`}
      aria-selected={isCurrent}
      onPress={onPress}
      style={[
        styles.row,
        index === 0 && styles.firstRow,
        index === count - 1 && styles.lastRow,
        isCurrent && styles.currentRow,
      ]}>
      {index > 0 && <View style={styles.separator} />}
      <Label
        variant="code"
        color={isCurrent ? 'accentText' : 'secondaryText'}
        isInBar
        style={[styles.number, {minWidth: numberWidth}]}>
        {line}
      </Label>
      <Label variant="code" isInBar style={styles.text}>
        {before}
        <Text style={isCurrent ? styles.currentMatch : styles.match}>
          {matchText || ' '}
        </Text>
        {after}
      </Label>
    </Touchable>
  );
}

/** A tab whose file is being read, or could not be. */
export const UnreadTabRow = observer(function UnreadTabRow({tab, onPress}) {
  const styles = useStyles();
  const {colors} = useTheme();
  const {fileError} = tab;
  return (
    <Touchable
      accessibilityHint={`Shows ${tab.displayName}`}
      onPress={onPress}
      style={[styles.row, styles.firstRow, styles.lastRow]}>
      {fileError ? (
        <Icon glyph={FileX} size={18} color="danger" />
      ) : (
        <ActivityIndicator color={colors.secondaryText} />
      )}
      <Label variant="tab" color="secondaryText" style={styles.status}>
        {fileError
          ? `Not searched. ${getFileErrorMessage(fileError)}.`
          : 'Reading this file…'}
      </Label>
    </Touchable>
  );
});

const useStyles = createStylesHook(({colors}) => ({
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: GAP,
    paddingBottom: 6,
    paddingHorizontal: PADDING + 1,
    paddingTop: 16,
  },
  name: {flex: 1, fontWeight: '600'},
  row: {
    alignItems: 'center',
    backgroundColor: colors.surfaceBackground,
    borderColor: colors.border,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    flexDirection: 'row',
    gap: GAP,
    minHeight: TOUCH_TARGET_SIZE,
    overflow: 'hidden',
    paddingHorizontal: PADDING,
  },
  firstRow: {
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
    borderTopWidth: 1,
  },
  lastRow: {
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
    borderBottomWidth: 1,
  },
  currentRow: {backgroundColor: colors.currentLine},
  separator: {
    backgroundColor: colors.border,
    height: 1,
    left: PADDING,
    position: 'absolute',
    right: 0,
    top: 0,
  },
  number: {fontSize: FONT_SIZE - 1, textAlign: 'right'},
  text: {flex: 1, fontSize: FONT_SIZE},
  match: {backgroundColor: colors.match},
  currentMatch: {backgroundColor: colors.currentMatch},
  status: {flex: 1, fontWeight: '400', paddingVertical: 10},
}));
