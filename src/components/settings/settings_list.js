import {observer} from 'mobx-react';
import {StyleSheet, View} from 'react-native';
import {version} from '../../../package.json';
import {FONTS} from '../../theme/fonts';
import {PALETTES} from '../../theme/palettes';
import {Row} from '../cells/row';
import {Section} from '../cells/section';
import {useStores} from '../context';
import {Label} from '../controls/label';
import {FontSizeStepper} from './font_size_stepper';
import {SettingSegments, SettingSwitch} from './setting_rows';

const THEME_OPTIONS = [
  {value: 'light', title: 'Light'},
  {value: 'dark', title: 'Dark'},
  {value: 'system', title: 'System'},
];
const TAB_BAR_OPTIONS = [
  {value: 'top', title: 'Top'},
  {value: 'bottom', title: 'Bottom'},
];
const TAB_WIDTH_OPTIONS = [2, 4, 8].map(value => ({value, title: `${value}`}));

/** `onOpenPicker` receives `palette` or `font`. */
export const SettingsList = observer(function SettingsList({onOpenPicker}) {
  const {platform, settings} = useStores();
  return (
    <View style={styles.list}>
      <Section title="Appearance">
        <SettingSegments name="theme" title="Theme" options={THEME_OPTIONS} />
        <Row
          title="Highlight colors"
          value={PALETTES[settings.values.palette].title}
          hasChevron
          onPress={() => onOpenPicker('palette')}
        />
        <Row
          title="Font"
          value={FONTS[settings.values.fontFamily].title}
          hasChevron
          onPress={() => onOpenPicker('font')}
        />
        <Row canWrap title="Font size">
          <FontSizeStepper />
        </Row>
        <SettingSegments
          name="tabBarPosition"
          title="Tab bar"
          options={TAB_BAR_OPTIONS}
        />
      </Section>
      <Section title="Editing">
        <SettingSegments
          name="tabWidth"
          title="Tab width"
          options={TAB_WIDTH_OPTIONS}
        />
        <SettingSwitch name="insertSpaces" title="Insert spaces" />
        {platform.isDesktop && (
          <SettingSwitch name="wordWrap" title="Word wrap" />
        )}
        <SettingSwitch name="lineNumbers" title="Line numbers" />
        <SettingSwitch name="autoClose" title="Auto-close brackets" />
        <SettingSwitch name="minimalMode" title="Minimal mode" />
      </Section>
      <Section title="iCloud">
        <SettingSwitch name="syncEnabled" title="Sync tabs and settings" />
      </Section>
      <Label variant="caption" color="secondaryText" style={styles.footer}>
        {`Sheaf ${version}\nNo tracking, no ads. Sheaf collects nothing.`}
      </Label>
    </View>
  );
});

const styles = StyleSheet.create({
  list: {gap: 16},
  footer: {lineHeight: 18, textAlign: 'center'},
});
