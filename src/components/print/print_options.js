import PrinterIcon from 'lucide-react-native/icons/printer';
import {observer} from 'mobx-react';
import {StyleSheet, View} from 'react-native';
import {Section} from '../cells/section';
import {SwitchRow} from '../cells/switch_row';
import {useStores} from '../context';
import {Button} from '../controls/button';
import {useAnchor} from '../controls/use_anchor';

export const PrintOptions = observer(function PrintOptions({style}) {
  const {printer, settings} = useStores();
  const [buttonRef, measureAnchor] = useAnchor();
  return (
    <View style={[styles.options, style]}>
      <Section>
        <SwitchRow
          title="File name at the top"
          value={settings.values.printHeader}
          onChange={value => settings.setValue('printHeader', value)}
        />
        <SwitchRow
          title="Page numbers at the bottom"
          value={settings.values.printFooter}
          onChange={value => settings.setValue('printFooter', value)}
        />
      </Section>
      <Button
        ref={buttonRef}
        title="Print…"
        icon={PrinterIcon}
        isDisabled={!printer.canPrint}
        onPress={async () => printer.printJob(await measureAnchor())}
      />
    </View>
  );
});

const styles = StyleSheet.create({options: {gap: 20}});
