import {useWindowDimensions, View} from 'react-native';
import {getGutterDigitCount} from '../../text/gutter';
import {PREVIEW_ROW_COUNT} from '../../text/tools/preview';
import {CODE_FONT} from '../../theme/fonts';
import {MAX_FONT_SCALE, RADIUS} from '../../theme/metrics';
import {formatCount} from '../../utils/numbers';
import {createStylesHook, useStores} from '../context';
import {Label} from '../controls/label';
import {Touchable} from '../controls/touchable';
import {
  PREVIEW_FONT_SIZE,
  PreviewRow,
  ROW_GAP,
  ROW_HEIGHT,
} from './preview_row';

const MINIMAL_ROW_COUNT = 2;

function CopyButton() {
  const styles = useStyles();
  const {tools} = useStores();
  return (
    <Touchable
      hitSlop={{top: 12, bottom: 12}}
      onPress={() => tools.copyResult()}
      style={styles.copyButton}>
      <Label variant="heading" color="accentText" isInBar>
        Copy Result
      </Label>
    </Touchable>
  );
}

/** The first lines that would change. Its height is fixed, so typing moves nothing. */
export function PreviewCard({form, isMinimal, showsReason}) {
  const styles = useStyles();
  const {tool, target, preview} = form;
  const {reason, totalRowCount} = preview;
  const scale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE.bar);
  const rowCount = isMinimal ? MINIMAL_ROW_COUNT : PREVIEW_ROW_COUNT;
  const rows = preview.rows.slice(0, rowCount);
  const getLineNumber = row => target.firstLineIndex + row.lineIndex + 1;
  const digitCount = getGutterDigitCount(getLineNumber(rows[rows.length - 1]));
  const numberWidth = Math.ceil(
    digitCount * CODE_FONT.advance * PREVIEW_FONT_SIZE * scale,
  );
  const hiddenCount = totalRowCount - rows.length;
  const remainder =
    hiddenCount > 0 ? `and ${formatCount(hiddenCount, 'more line')}` : '';
  const height =
    ROW_HEIGHT * scale * (tool.hasSingleRow ? MINIMAL_ROW_COUNT : rowCount);

  return (
    <View
      role="group"
      aria-label="Preview"
      style={[styles.card, isMinimal && styles.minimalCard]}>
      <View style={[styles.rows, {height}]}>
        {rows.map(row => (
          <PreviewRow
            key={row.lineIndex}
            lineNumber={getLineNumber(row)}
            segments={row.segments}
            isDimmed={reason !== null}
            isWrapped={tool.hasSingleRow && !reason}
            numberWidth={numberWidth}
          />
        ))}
      </View>
      <View style={[styles.footer, {marginLeft: numberWidth + ROW_GAP}]}>
        <Label
          variant="caption"
          color={showsReason && reason ? 'accentText' : 'secondaryText'}
          isInBar
          style={styles.caption}>
          {(showsReason && reason) || remainder}
        </Label>
        {!reason && <CopyButton />}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  card: {
    backgroundColor: colors.background,
    borderColor: colors.border,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    paddingHorizontal: 12,
    paddingVertical: 8,
  },
  minimalCard: {paddingVertical: 1},
  rows: {overflow: 'hidden'},
  footer: {alignItems: 'center', flexDirection: 'row', minHeight: 22},
  caption: {flex: 1},
  copyButton: {
    borderRadius: RADIUS.control,
    justifyContent: 'center',
    marginRight: -6,
    minHeight: 22,
    paddingHorizontal: 6,
  },
}));
