import {View} from 'react-native';
import {showWhitespace} from '../../text/tools/preview';
import {createStylesHook} from '../context';
import {Label} from '../controls/label';

export const PREVIEW_FONT_SIZE = 13;
export const ROW_HEIGHT = 21;
export const ROW_GAP = 12;
/** Only a longer segment gives up width, so that a suffix stays in view. */
const MAX_RIGID_LENGTH = 10;
const SEGMENT_COLORS = {kept: 'text', added: 'accentText', removed: 'danger'};
/** A plain space has no width at the edge of a label, and a strike hides a dot. */
const SPACE_SYMBOLS = {kept: '\u00A0', added: '·', removed: '␣'};

function getDisplayText({kind, text}) {
  return showWhitespace(text, SPACE_SYMBOLS[kind]);
}

function describeRow(lineNumber, segments) {
  const phrases = segments.map(({kind, text}) =>
    kind === 'kept' ? text : `${kind} ${text.trim() || 'whitespace'}`,
  );
  return `Line ${lineNumber}: ${phrases.join(', ') || 'empty'}`;
}

export function PreviewRow({
  lineNumber,
  segments,
  isDimmed,
  isWrapped,
  numberWidth,
}) {
  const styles = useStyles();
  return (
    <View
      accessible
      role="listitem"
      aria-label={describeRow(lineNumber, segments)}
      style={styles.row}>
      <Label
        variant="code"
        color="gutterText"
        isInBar
        style={[styles.text, styles.number, {minWidth: numberWidth}]}>
        {lineNumber}
      </Label>
      <View style={[styles.segments, isWrapped && styles.wrapped]}>
        {segments.map((segment, index) => (
          <Label
            key={index}
            variant="code"
            color={isDimmed ? 'secondaryText' : SEGMENT_COLORS[segment.kind]}
            isInBar
            style={[
              styles.text,
              styles[segment.kind],
              segment.text.length > MAX_RIGID_LENGTH && styles.shrinkable,
            ]}>
            {getDisplayText(segment)}
          </Label>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  row: {alignItems: 'flex-start', flexDirection: 'row', gap: ROW_GAP},
  text: {
    flexShrink: 0,
    fontSize: PREVIEW_FONT_SIZE,
    lineHeight: ROW_HEIGHT - 2,
    marginVertical: 1,
  },
  number: {textAlign: 'right'},
  segments: {flex: 1, flexDirection: 'row', overflow: 'hidden'},
  wrapped: {flexWrap: 'wrap'},
  shrinkable: {flexShrink: 1},
  added: {
    backgroundColor: colors.accentTint,
    borderRadius: 3,
    overflow: 'hidden',
  },
  removed: {textDecorationLine: 'line-through'},
}));
