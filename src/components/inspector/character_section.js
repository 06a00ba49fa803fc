import TextCursor from 'lucide-react-native/icons/text-cursor';
import {observer} from 'mobx-react';
import {memo} from 'react';
import {View} from 'react-native';
import {describeGrapheme} from '../../text/character_info';
import {getGraphemeAt} from '../../text/graphemes';
import {RADIUS, TOUCH_TARGET_SIZE} from '../../theme/metrics';
import {formatCount} from '../../utils/numbers';
import {Row} from '../cells/row';
import {Section} from '../cells/section';
import {createStylesHook} from '../context';
import {Icon} from '../controls/icon';
import {Label} from '../controls/label';
import {Touchable} from '../controls/touchable';
import {CopyableRow, useCopyProps} from './copyable';

/** A grapheme can hold any number of combining marks. */
const MAX_LISTED_CODE_POINT_COUNT = 16;

function GlyphHeader({grapheme, glyph, isInvisible, name, codePoints}) {
  const styles = useStyles();
  const getCopyProps = useCopyProps();
  const isAbbreviation = isInvisible && glyph.length > 1;
  return (
    <View style={styles.header}>
      <Touchable
        aria-label={`Character: ${name}`}
        {...getCopyProps('character', grapheme)}
        style={styles.tile}>
        <Label
          variant={isInvisible ? 'code' : 'row'}
          color={isInvisible ? 'secondaryText' : 'text'}
          allowFontScaling={false}
          style={[styles.glyph, isAbbreviation && styles.abbreviation]}>
          {glyph}
        </Label>
      </Touchable>
      <Touchable {...getCopyProps('name', name)} style={styles.name}>
        <Label>{name}</Label>
        {codePoints.length > 1 && (
          <Label variant="caption" color="secondaryText">
            {formatCount(codePoints.length, 'code point')}
          </Label>
        )}
      </Touchable>
    </View>
  );
}

function CodePointRow({name, codePoint, utf8}) {
  const styles = useStyles();
  const getCopyProps = useCopyProps();
  return (
    <View style={styles.codePoint}>
      <Touchable
        {...getCopyProps('code point', codePoint)}
        style={[styles.cell, styles.codePointName]}>
        <Label variant="code">{codePoint}</Label>
        <Label variant="caption" color="secondaryText">
          {name}
        </Label>
      </Touchable>
      <Touchable
        aria-label={`UTF-8: ${utf8}`}
        {...getCopyProps('UTF-8 bytes', utf8)}
        style={styles.cell}>
        <Label variant="code" color="secondaryText">
          {utf8}
        </Label>
      </Touchable>
    </View>
  );
}

const GraphemeSection = memo(function GraphemeSection({grapheme}) {
  const description = describeGrapheme(grapheme);
  const {codePoints} = description;
  const isSequence = codePoints.length > 1;
  const hiddenCount = codePoints.length - MAX_LISTED_CODE_POINT_COUNT;
  return (
    <Section title="Character">
      <GlyphHeader grapheme={grapheme} {...description} />
      {isSequence &&
        codePoints
          .slice(0, MAX_LISTED_CODE_POINT_COUNT)
          .map((codePoint, index) => (
            <CodePointRow key={index} {...codePoint} />
          ))}
      {hiddenCount > 0 && (
        <Row title={formatCount(hiddenCount, 'more code point')} />
      )}
      {!isSequence && (
        <CopyableRow
          title="Code point"
          name="code point"
          value={codePoints[0].codePoint}
          isCode
        />
      )}
      {!isSequence && (
        <CopyableRow
          title="UTF-8"
          name="UTF-8 bytes"
          value={codePoints[0].utf8}
          isCode
        />
      )}
    </Section>
  );
});

/** It keeps the rows of a character, so the sections below stay still while the user types. */
function EndSection() {
  const styles = useStyles();
  return (
    <Section title="Character">
      <View style={styles.header}>
        <View style={styles.tile}>
          <Icon glyph={TextCursor} size={24} color="secondaryText" />
        </View>
        <View style={styles.name}>
          <Label>End of document</Label>
          <Label variant="caption" color="secondaryText">
            Place the cursor before a character to inspect it.
          </Label>
        </View>
      </View>
      <Row title="Code point" value="—" />
      <Row title="UTF-8" value="—" />
    </Section>
  );
}

export const CharacterSection = observer(function CharacterSection({tab}) {
  const grapheme = getGraphemeAt(tab.document, tab.selection.start);
  return grapheme ? <GraphemeSection grapheme={grapheme} /> : <EndSection />;
});

const useStyles = createStylesHook(({colors}) => ({
  header: {alignItems: 'center', flexDirection: 'row', gap: 8, padding: 14},
  tile: {
    alignItems: 'center',
    backgroundColor: colors.inputBackground,
    borderRadius: RADIUS.card,
    height: 60,
    justifyContent: 'center',
    overflow: 'hidden',
    width: 60,
  },
  glyph: {fontSize: 32},
  abbreviation: {fontSize: 14},
  name: {
    borderRadius: RADIUS.control,
    flex: 1,
    gap: 2,
    justifyContent: 'center',
    minHeight: 60,
    paddingLeft: 6,
  },
  codePoint: {flexDirection: 'row'},
  cell: {
    gap: 2,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: 14,
    paddingVertical: 9,
  },
  codePointName: {flex: 1, paddingRight: 0},
}));
