import {StyleSheet} from 'react-native';
import {useStores} from '../context';
import {Label} from '../controls/label';
import {ChipRow} from './chip_row';
import {ChoiceField} from './choice_field';
import {LiteralField} from './literal_field';
import {OptionRows} from './option_rows';
import {ReturnKeyListener} from './return_key_listener';

function getFieldNames({tool: {fields}}, ...types) {
  return Object.keys(fields).filter(name => types.includes(fields[name].type));
}

function PresetChips({form, name}) {
  const {tools} = useStores();
  const {title, presets} = form.tool.fields[name];
  const chips = presets.map(preset => ({
    title: preset.title,
    isSelected: preset.value === form.values[name],
    onPress: () => tools.setValues({[name]: preset.value}),
  }));
  return <ChipRow label={`${title} presets`} chips={chips} />;
}

function Inputs({form, isCompact, onFocus}) {
  const {tools} = useStores();
  const [choiceName] = getFieldNames(form, 'choice');
  const [textName] = getFieldNames(form, 'text');
  return (
    <>
      {choiceName && <ChoiceField form={form} name={choiceName} />}
      {textName && (
        <LiteralField
          form={form}
          name={textName}
          isCompact={isCompact}
          autoFocus={tools.hasHardwareKeyboard}
          onFocus={onFocus}
        />
      )}
      {!textName && tools.hasHardwareKeyboard && (
        <ReturnKeyListener onReturn={() => tools.applyForm()} />
      )}
      {textName && !isCompact && <PresetChips form={form} name={textName} />}
    </>
  );
}

function Options({form, isCompact, onFocusChange}) {
  const [textName] = getFieldNames(form, 'text');
  const rowNames = getFieldNames(form, 'switch', 'integer');
  const hint = form.tool.fields[textName]?.hint;
  return (
    <>
      {textName && isCompact && <PresetChips form={form} name={textName} />}
      {hint && (
        <Label variant="caption" color="secondaryText" style={styles.hint}>
          {hint}
        </Label>
      )}
      {rowNames.length > 0 && (
        <OptionRows
          form={form}
          names={rowNames}
          onFocusChange={onFocusChange}
        />
      )}
    </>
  );
}

/** Lays out a tool's `fields`: one choice and one text at most, and any options. */
export const STANDARD_FORM_PARTS = {Inputs, Options};

const styles = StyleSheet.create({hint: {marginHorizontal: 2}});
