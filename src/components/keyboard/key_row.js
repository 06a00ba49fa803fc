import ArrowRightToLine from 'lucide-react-native/icons/arrow-right-to-line';
import KeyboardOff from 'lucide-react-native/icons/keyboard-off';
import {observer} from 'mobx-react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {LANGUAGES} from '../../text/languages/catalog';
import {TOUCH_TARGET_SIZE} from '../../theme/metrics';
import {useStores} from '../context';
import {ICON_BUTTON_STYLE, IconButton} from '../controls/icon_button';
import {Label} from '../controls/label';
import {Touchable} from '../controls/touchable';
import {CommandButton} from '../header/command_button';

export const KeyRow = observer(function KeyRow() {
  const {editor, typing, workspace} = useStores();
  const {symbols} = LANGUAGES[workspace.activeTab?.language ?? 'plain'];
  return (
    <View role="toolbar" aria-label="Key row" style={styles.row}>
      <CommandButton id="undo" />
      <CommandButton id="redo" />
      <IconButton
        icon={ArrowRightToLine}
        label="Indent"
        onPress={() => typing.pressTab()}
      />
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.symbols}>
        {[...symbols].map(symbol => (
          <Touchable
            key={symbol}
            aria-label={`Insert ${symbol}`}
            hitSlop={{top: 2, bottom: 2}}
            onPress={() => editor.insertText(symbol)}
            style={styles.key}>
            <Label variant="code" isInBar style={styles.symbol}>
              {symbol}
            </Label>
          </Touchable>
        ))}
      </ScrollView>
      <IconButton
        icon={KeyboardOff}
        label="Hide keyboard"
        onPress={() => editor.blur()}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    height: TOUCH_TARGET_SIZE,
    paddingHorizontal: 2,
  },
  symbols: {alignItems: 'center', height: TOUCH_TARGET_SIZE},
  key: {...ICON_BUTTON_STYLE, width: 42},
  symbol: {fontSize: 18},
});
