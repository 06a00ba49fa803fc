import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import {observer} from 'mobx-react';
import {StyleSheet, View} from 'react-native';
import {ENCODINGS} from '../../text/encoding';
import {LANGUAGES} from '../../text/languages/catalog';
import {LINE_ENDINGS} from '../../text/line_endings';
import {getPosition} from '../../text/position';
import {RADIUS, TOUCH_TARGET_SIZE} from '../../theme/metrics';
import {formatCount, formatNumber} from '../../utils/numbers';
import {useIsCompact, useIsWide, useStores} from '../context';
import {Icon} from '../controls/icon';
import {Label} from '../controls/label';
import {createChoiceItems, MenuButton} from '../controls/menu_button';
import {Touchable} from '../controls/touchable';
import {CountsLabel} from './counts_label';
import {SyncButton} from './sync_button';

/** A pointer needs no room for a thumb. */
const DESKTOP_HEIGHT = 30;
/** The buttons reach this far into the bottom safe area, and their text stays above it. */
export const STATUS_LINE_INSET_OVERLAP = TOUCH_TARGET_SIZE - DESKTOP_HEIGHT;

function useHeight() {
  return useStores().platform.isDesktop ? DESKTOP_HEIGHT : TOUCH_TARGET_SIZE;
}

/** Returns `{text, spokenText}` for the cursor or the selected lines. */
function describeSelection({document, selection, selectedLines}) {
  const {firstLineIndex, lastLineIndex, isCursor} = selectedLines;
  const hasWholeLine = selection.end > document.getLineEnd(firstLineIndex);
  if (!isCursor && hasWholeLine) {
    const text = `${formatCount(lastLineIndex - firstLineIndex + 1, 'line')} selected`;
    return {text, spokenText: `${text}, from line ${firstLineIndex + 1}`};
  }
  const {line, column} = getPosition(document, selection.start);
  return {
    text: `Ln ${formatNumber(line)}, Col ${formatNumber(column)}`,
    spokenText: `Line ${line}, column ${column}`,
  };
}

function StatusLabel({color = 'secondaryText', ...props}) {
  return <Label variant="caption" color={color} isInBar {...props} />;
}

const PositionButton = observer(function PositionButton({tab}) {
  const {commands} = useStores();
  const {text, spokenText} = describeSelection(tab);
  return (
    <Touchable
      aria-label={spokenText}
      accessibilityHint="Opens Go to Line"
      onPress={() => commands.run('goToLine')}
      style={[styles.button, styles.positionButton]}>
      <StatusLabel style={styles.position}>{text}</StatusLabel>
    </Touchable>
  );
});

const FormatLabels = observer(function FormatLabels({tab}) {
  const isWide = useIsWide();
  const {encoding, lineEnding, isMixed} = tab.format;
  return (
    <>
      {(isWide || encoding !== 'utf8') && (
        <StatusLabel style={isWide && styles.item}>
          {ENCODINGS[encoding].title}
        </StatusLabel>
      )}
      {isWide && (
        <StatusLabel style={styles.item}>
          {isMixed ? 'Mixed' : LINE_ENDINGS[lineEnding].title}
        </StatusLabel>
      )}
    </>
  );
});

const LanguageMenu = observer(function LanguageMenu({tab}) {
  const {title} = LANGUAGES[tab.language];
  const height = useHeight();
  return (
    <MenuButton
      label={`Language: ${title}`}
      items={createChoiceItems(LANGUAGES, tab.language)}
      onSelect={language => tab.update({language})}>
      <View style={[styles.button, {height}]}>
        <StatusLabel color="text" style={styles.language}>
          {title}
        </StatusLabel>
        <Icon glyph={ChevronsUpDown} size={12} strokeWidth={2} />
      </View>
    </MenuButton>
  );
});

export const StatusLine = observer(function StatusLine() {
  const tab = useStores().workspace.activeTab;
  const isLoaded = tab?.isLoaded;
  const isCompact = useIsCompact();
  const height = useHeight();
  return (
    <View style={[styles.line, {height}]}>
      {isLoaded && <PositionButton tab={tab} />}
      <View style={styles.counts}>
        {isLoaded && <CountsLabel rowHeight={height} />}
      </View>
      <SyncButton
        isHiddenWhileSyncing={isCompact}
        iconSize={16}
        style={{height}}
      />
      {isLoaded && <FormatLabels tab={tab} />}
      {isLoaded && <LanguageMenu tab={tab} />}
    </View>
  );
});

const styles = StyleSheet.create({
  line: {
    alignItems: 'center',
    flexDirection: 'row',
    paddingHorizontal: 8,
  },
  button: {
    alignItems: 'center',
    borderRadius: RADIUS.control,
    flexDirection: 'row',
    gap: 4,
    paddingHorizontal: 8,
  },
  positionButton: {alignSelf: 'stretch', flexShrink: 1},
  position: {flexShrink: 1, fontVariant: ['tabular-nums']},
  counts: {flex: 1},
  item: {paddingHorizontal: 8},
  language: {fontWeight: '500'},
});
