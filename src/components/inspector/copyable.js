import {StyleSheet} from 'react-native';
import {Row} from '../cells/row';
import {useStores} from '../context';
import {Label} from '../controls/label';

/** Returns a function that gives a touchable the props to copy `text`, called `name`. */
export function useCopyProps() {
  const {platform, toast} = useStores();
  return (name, text) => ({
    accessibilityHint: `Copies the ${name}`,
    onPress: () => {
      platform.clipboard.setString(text);
      toast.show({message: `Copied the ${name}`});
    },
  });
}

/** A row that copies `copiedText`, by default its `value`. `name` is what the toast calls it. */
export function CopyableRow({title, name, value, copiedText = value, isCode}) {
  const getCopyProps = useCopyProps();
  return (
    <Row
      title={title}
      titleStyle={styles.title}
      aria-label={`${title}: ${value}`}
      {...getCopyProps(name, copiedText)}>
      <Label
        variant={isCode ? 'code' : 'row'}
        color="secondaryText"
        style={styles.value}>
        {value}
      </Label>
    </Row>
  );
}

const styles = StyleSheet.create({
  title: {flexShrink: 0},
  value: {flexShrink: 1, fontVariant: ['tabular-nums'], textAlign: 'right'},
});
