import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import {StyleSheet, View} from 'react-native';
import {MAX_DIGIT_COUNT} from '../../text/tools/fields';
import {Row} from '../cells/row';
import {Section} from '../cells/section';
import {SwitchRow} from '../cells/switch_row';
import {useStores} from '../context';
import {IconButton} from '../controls/icon_button';
import {TextField} from '../controls/text_field';

function IntegerRow({field: {title, minimum}, value, onChange, onFocusChange}) {
  const {tools} = useStores();
  const number = Number(value);
  return (
    <Row canWrap title={title}>
      <View style={styles.stepper}>
        <IconButton
          icon={Minus}
          label={`${title}: decrease`}
          isDisabled={number <= minimum}
          onPress={() => onChange(String(number - 1))}
        />
        <TextField
          label={title}
          inputMode="numeric"
          // The number pad has no Return key, so iOS puts this one above it.
          returnKeyType="done"
          maxLength={MAX_DIGIT_COUNT}
          selectTextOnFocus
          isInvalid={value === '' || number < minimum}
          value={value}
          onChangeText={text => onChange(text.replace(/\D/g, ''))}
          onSubmitEditing={() => tools.applyForm()}
          onFocus={() => onFocusChange(true)}
          onBlur={() => onFocusChange(false)}
          style={styles.number}
        />
        <IconButton
          icon={Plus}
          label={`${title}: increase`}
          onPress={() => onChange(String(number + 1))}
        />
      </View>
    </Row>
  );
}

/** A card of the switch and integer fields `names` of `form`. */
export function OptionRows({form, names, onFocusChange}) {
  const {tools} = useStores();
  return (
    <Section>
      {names.map(name => {
        const field = form.tool.fields[name];
        const props = {
          value: form.values[name],
          onChange: value => tools.setValues({[name]: value}),
        };
        return field.type === 'switch' ? (
          <SwitchRow key={name} title={field.title} {...props} />
        ) : (
          <IntegerRow
            key={name}
            field={field}
            onFocusChange={onFocusChange}
            {...props}
          />
        );
      })}
    </Section>
  );
}

const styles = StyleSheet.create({
  stepper: {
    alignItems: 'center',
    flexDirection: 'row',
    marginRight: -10,
    marginVertical: -4,
  },
  number: {height: 36, width: 76},
});
