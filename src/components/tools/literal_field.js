import {StyleSheet, View} from 'react-native';
import {showWhitespace, truncateText} from '../../text/tools/preview';
import {SectionTitle} from '../cells/section';
import {useStores} from '../context';
import {Label} from '../controls/label';
import {TextField} from '../controls/text_field';

const MAX_WHITESPACE_LENGTH = 4;

/** The text field `name` of `form`. Return applies the form. */
export function LiteralField({
  form,
  name,
  isCompact,
  autoFocus,
  onFocus,
  style,
}) {
  const {tools} = useStores();
  const {title} = form.tool.fields[name];
  const value = form.values[name];
  const isWhitespace = value !== '' && value.trim() === '';
  return (
    <View style={style}>
      {!isCompact && <SectionTitle title={title} style={styles.title} />}
      <TextField
        label={title}
        placeholder={isCompact ? title : 'None'}
        autoFocus={autoFocus}
        returnKeyType="done"
        value={value}
        onFocus={onFocus}
        onChangeText={text =>
          tools.setValues({[name]: text.replace(/[\r\n]/g, '')})
        }
        onSubmitEditing={() => tools.applyForm()}>
        {isWhitespace && (
          <Label variant="code" color="accentText" isInBar aria-hidden>
            {showWhitespace(truncateText(value, MAX_WHITESPACE_LENGTH))}
          </Label>
        )}
      </TextField>
    </View>
  );
}

const styles = StyleSheet.create({title: {marginHorizontal: 2}});
