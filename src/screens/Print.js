import {ScrollView, StyleSheet} from 'react-native';
import {useIsShort, useIsWide, useStores} from '../components/context';
import {Button} from '../components/controls/button';
import {PagePreview} from '../components/print/page_preview';
import {PrintOptions} from '../components/print/print_options';
import {ModalScreen} from '../components/sheets/modal_screen';
import {SCREEN_MARGIN} from '../theme/metrics';

export function PrintScreen() {
  const {panels} = useStores();
  const isWide = useIsWide();
  const isRow = useIsShort();
  return (
    <ModalScreen
      name="print"
      title="Print"
      leading={
        <Button
          variant="text"
          isInBar
          title="Cancel"
          titleStyle={styles.cancel}
          onPress={() => panels.close('print')}
        />
      }>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.content, isRow && styles.row]}>
        <PagePreview
          style={[styles.preview, !isWide && styles.narrowPreview]}
        />
        <PrintOptions style={isRow && styles.rowOptions} />
      </ScrollView>
    </ModalScreen>
  );
}

const styles = StyleSheet.create({
  cancel: {fontWeight: '400'},
  content: {flexGrow: 1, gap: 20, padding: SCREEN_MARGIN, paddingTop: 12},
  row: {flexDirection: 'row'},
  preview: {flex: 1, minHeight: 200},
  narrowPreview: {maxHeight: 460},
  rowOptions: {flex: 1.6, justifyContent: 'center'},
});
