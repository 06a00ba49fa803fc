import Replace from 'lucide-react-native/icons/replace';
import Search from 'lucide-react-native/icons/search';
import {observer} from 'mobx-react';
import {useEffect, useRef} from 'react';
import {StyleSheet} from 'react-native';
import {useStores} from '../context';
import {Label} from '../controls/label';
import {TextField} from '../controls/text_field';
import {getCounterText} from './find_messages';

/** Edits the query's field `name`. Return leaves the focus in it, so that it can repeat. */
const QueryField = observer(function QueryField({name, style, ...props}) {
  const {find} = useStores();
  return (
    <TextField
      value={find.query[name]}
      blurOnSubmit={false}
      selectTextOnFocus
      onChangeText={text => find.updateQuery({[name]: text})}
      onFocus={() => find.setFieldFocus(true)}
      onBlur={() => find.setFieldFocus(false)}
      style={[styles.field, style]}
      {...props}
    />
  );
});

const MatchCounter = observer(function MatchCounter() {
  const {editor, find, platform} = useStores();
  const text = getCounterText(find);

  useEffect(() => {
    if (text && !editor.isFocused) {
      platform.announce(text);
    }
  }, [editor, platform, text]);

  return (
    text !== '' && (
      <Label
        variant="caption"
        color="secondaryText"
        isInBar
        style={styles.counter}>
        {text}
      </Label>
    )
  );
});

/** `children` follow the counter inside the field. */
export const FindField = observer(function FindField({onSubmit, children}) {
  const {find} = useStores();
  const inputRef = useRef(null);

  useEffect(() => {
    inputRef.current.focus();
  }, [find.focusRequestCount]);

  return (
    <QueryField
      ref={inputRef}
      name="text"
      label="Find text"
      placeholder={find.query.allTabs ? 'Find in all tabs' : 'Find'}
      icon={Search}
      enterKeyHint="search"
      isInvalid={Boolean(find.failure)}
      onSubmitEditing={onSubmit}
      style={children && styles.fieldWithOptions}>
      <MatchCounter />
      {children}
    </QueryField>
  );
});

export function ReplacementField({onSubmit}) {
  return (
    <QueryField
      name="replacement"
      label="Replacement text"
      placeholder="Replace"
      icon={Replace}
      onSubmitEditing={onSubmit}
    />
  );
}

const styles = StyleSheet.create({
  field: {flex: 1},
  fieldWithOptions: {paddingRight: 3},
  counter: {flexShrink: 0, fontVariant: ['tabular-nums']},
});
