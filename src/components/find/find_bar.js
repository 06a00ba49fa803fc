import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import List from 'lucide-react-native/icons/list';
import Replace from 'lucide-react-native/icons/replace';
import X from 'lucide-react-native/icons/x';
import {observer} from 'mobx-react';
import {useState} from 'react';
import {Keyboard, StyleSheet, useWindowDimensions, View} from 'react-native';
import {useIsWide, useStores} from '../context';
import {Chip} from '../controls/chip';
import {IconButton} from '../controls/icon_button';
import {FindField, ReplacementField} from './find_fields';
import {FindNotice} from './find_notice';
import {AllTabsChip, FindOptions} from './find_options';

/** A narrower bar gives the options a row of their own. */
const MIN_WIDTH_FOR_INLINE_OPTIONS = 600;
/** In a lower window the replacement row waits behind a button, to leave room for the text. */
const MIN_HEIGHT_FOR_REPLACEMENT = 600;

export const FindBar = observer(function FindBar() {
  const {find, panels} = useStores();
  const isWide = useIsWide();
  const isLow = useWindowDimensions().height < MIN_HEIGHT_FOR_REPLACEMENT;
  const [isInline, setInline] = useState(isWide);
  const [isExpanded, setExpanded] = useState(false);
  const {allTabs} = find.query;
  const isDisabled = !find.hasMatches;
  const isListOverText = find.isShowingResults && !isWide;

  /** A command that moves the selection uncovers the text. */
  const runInText = command => () => {
    find.setListHidden(allTabs && !isWide && find.hasMatches);
    command();
  };
  const selectPrevious = runInText(() => find.selectPreviousMatch());
  const selectNext = runInText(() => find.selectNextMatch());
  const replace = runInText(() => find.replace());

  const arrows = (
    <>
      <IconButton
        icon={ChevronUp}
        label="Previous match"
        isDisabled={isDisabled}
        onPress={selectPrevious}
      />
      <IconButton
        icon={ChevronDown}
        label="Next match"
        isDisabled={isDisabled}
        onPress={selectNext}
      />
    </>
  );
  const listButton = allTabs && find.isListHidden && (
    <IconButton
      icon={List}
      label="Show results"
      color="accentText"
      onPress={() => find.setListHidden(false)}
    />
  );
  const expandButton = isLow && (
    <IconButton
      icon={Replace}
      label="Show replace"
      isActive={isExpanded}
      onPress={() => setExpanded(!isExpanded)}
    />
  );
  const closeButton = (
    <IconButton
      icon={X}
      label="Close find"
      onPress={() => panels.close('find')}
    />
  );
  const inlineControlsStyle = [
    styles.inlineControls,
    isLow && styles.lowInlineControls,
  ];

  return (
    <View
      role="group"
      aria-label="Find"
      collapsable={false}
      onAccessibilityEscape={() => panels.close('find')}
      onLayout={({nativeEvent}) =>
        setInline(nativeEvent.layout.width >= MIN_WIDTH_FOR_INLINE_OPTIONS)
      }
      style={styles.bar}>
      <View style={styles.row}>
        <FindField onSubmit={selectNext}>
          {isInline && <FindOptions isInField />}
        </FindField>
        {listButton}
        {isInline ? (
          <View style={inlineControlsStyle}>
            <AllTabsChip />
            <View style={styles.spacer} />
            {expandButton}
            {arrows}
            {closeButton}
          </View>
        ) : (
          <View style={styles.trailing}>
            {expandButton}
            {closeButton}
          </View>
        )}
      </View>
      {!isInline && (
        <View style={styles.row}>
          <FindOptions />
          <AllTabsChip style={styles.allTabs} />
          <View style={styles.spacer} />
          {arrows}
        </View>
      )}
      {(!isLow || isExpanded) && (
        <View style={[styles.row, !isInline && styles.lastRow]}>
          <ReplacementField
            onSubmit={isListOverText ? Keyboard.dismiss : replace}
          />
          {!isListOverText && (
            <View style={[styles.actions, isInline && inlineControlsStyle]}>
              <Chip title="Replace" isDisabled={isDisabled} onPress={replace} />
              <Chip
                title="Replace All"
                isDisabled={isDisabled}
                onPress={() => find.replaceAll()}
              />
            </View>
          )}
        </View>
      )}
      <FindNotice />
    </View>
  );
});

const styles = StyleSheet.create({
  bar: {
    gap: 4,
    paddingBottom: 8,
    paddingLeft: 12,
    paddingRight: 4,
    paddingTop: 8,
  },
  row: {alignItems: 'center', flexDirection: 'row'},
  lastRow: {paddingRight: 8},
  spacer: {flex: 1},
  trailing: {flexDirection: 'row', marginLeft: 4},
  allTabs: {marginLeft: 4},
  actions: {flexDirection: 'row', gap: 6, marginLeft: 8},
  // One width in both rows lines up the fields' trailing edges.
  inlineControls: {
    alignItems: 'center',
    flexDirection: 'row',
    marginLeft: 8,
    minWidth: 220,
  },
  lowInlineControls: {minWidth: 264},
});
