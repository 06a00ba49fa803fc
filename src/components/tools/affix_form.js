import {StyleSheet, View} from 'react-native';
import {useIsWide, useStores} from '../context';
import {AffixChips} from './affix_chips';
import {ChoiceField} from './choice_field';
import {LiteralField} from './literal_field';
import {OptionRows} from './option_rows';

const OPTION_NAMES = ['skipsEmptyLines', 'keepsIndentation', 'numbersLines'];
const NUMBERING_OPTION_NAMES = [...OPTION_NAMES, 'padsNumbers', 'startNumber'];

function Inputs({form, isCompact, onFocus}) {
  const {tools} = useStores();
  const hasRoomForKeyboard = useIsWide() && !isCompact;
  const fieldProps = {form, isCompact, onFocus, style: styles.field};
  return (
    <>
      {!isCompact && <ChoiceField form={form} name="mode" />}
      <View style={styles.fields}>
        <LiteralField
          name="prefix"
          autoFocus={tools.hasHardwareKeyboard || hasRoomForKeyboard}
          {...fieldProps}
        />
        <LiteralField name="suffix" {...fieldProps} />
      </View>
      {!isCompact && <AffixChips form={form} />}
    </>
  );
}

function Options({form, isCompact, onFocusChange}) {
  const {mode, numbersLines} = form.values;
  const addsNumbers = mode === 'add' && numbersLines;
  return (
    <>
      {isCompact && <AffixChips form={form} />}
      {isCompact && <ChoiceField form={form} name="mode" />}
      <OptionRows
        form={form}
        names={addsNumbers ? NUMBERING_OPTION_NAMES : OPTION_NAMES}
        onFocusChange={onFocusChange}
      />
    </>
  );
}

/** In a compact sheet only the two fields come before the preview. */
export const AFFIX_FORM_PARTS = {Inputs, Options};

const styles = StyleSheet.create({
  fields: {flexDirection: 'row', gap: 8},
  field: {flex: 1},
});
