import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import {useState} from 'react';
import {ScrollView, StyleSheet, useWindowDimensions} from 'react-native';
import {useStores} from '../components/context';
import {Button} from '../components/controls/button';
import {IconButton} from '../components/controls/icon_button';
import {EditorSample} from '../components/settings/editor_sample';
import {FontPicker} from '../components/settings/font_picker';
import {PalettePicker} from '../components/settings/palette_picker';
import {SettingsList} from '../components/settings/settings_list';
import {ModalScreen} from '../components/sheets/modal_screen';
import {SCREEN_MARGIN} from '../theme/metrics';

/** In a shorter window the sample scrolls, to leave room for the rows. */
const PINNED_SAMPLE_MIN_HEIGHT = 600;

const PAGES = {
  list: {title: 'Settings', Content: SettingsList},
  font: {title: 'Font', Content: FontPicker},
  palette: {title: 'Highlight colors', Content: PalettePicker},
};

export function SettingsScreen() {
  const {panels} = useStores();
  const [pageName, setPageName] = useState('list');
  const isPinned = useWindowDimensions().height >= PINNED_SAMPLE_MIN_HEIGHT;
  const {title, Content} = PAGES[pageName];
  return (
    <ModalScreen
      name="settings"
      title={title}
      leading={
        pageName !== 'list' && (
          <IconButton
            icon={ChevronLeft}
            iconSize={24}
            color="accentText"
            label="Back"
            onPress={() => setPageName('list')}
          />
        )
      }
      trailing={
        <Button
          variant="text"
          isInBar
          title="Done"
          onPress={() => panels.close('settings')}
        />
      }>
      {isPinned && <EditorSample style={styles.pinnedSample} />}
      <ScrollView key={pageName} contentContainerStyle={styles.content}>
        {!isPinned && <EditorSample />}
        <Content onOpenPicker={setPageName} />
      </ScrollView>
    </ModalScreen>
  );
}

const styles = StyleSheet.create({
  pinnedSample: {marginBottom: 12, marginHorizontal: SCREEN_MARGIN},
  content: {
    gap: 16,
    paddingBottom: SCREEN_MARGIN,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 4,
  },
});
