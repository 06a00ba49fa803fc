import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import {observer} from 'mobx-react';
import {StyleSheet, View} from 'react-native';
import {changeEncoding, changeLineEnding, ENCODINGS} from '../../text/encoding';
import {LINE_ENDINGS} from '../../text/line_endings';
import {formatCount} from '../../utils/numbers';
import {Row} from '../cells/row';
import {Section} from '../cells/section';
import {useStores} from '../context';
import {Icon} from '../controls/icon';
import {Label} from '../controls/label';
import {createChoiceItems, MenuButton} from '../controls/menu_button';
import {CopyableRow} from './copyable';

function MenuRow({title, value, ...props}) {
  return (
    <MenuButton label={`${title}: ${value}`} {...props}>
      <Row title={title}>
        <View style={styles.choice}>
          <Label color="secondaryText">{value}</Label>
          <Icon glyph={ChevronsUpDown} size={14} color="secondaryText" />
        </View>
      </Row>
    </MenuButton>
  );
}

const SizeRow = observer(function SizeRow() {
  const {byteCount} = useStores().counts;
  return byteCount === null ? (
    <Row title="Size" value="Counting…" />
  ) : (
    <CopyableRow
      title="Size"
      name="size"
      value={formatCount(byteCount, 'byte')}
      copiedText={String(byteCount)}
    />
  );
});

export const FileSection = observer(function FileSection({tab}) {
  const {file, format} = tab;
  const {encoding, hasBom, lineEnding, isMixed} = format;
  const encodingTitle = ENCODINGS[encoding].title;
  const path = file && `${file.directory} › ${file.displayName}`;
  return (
    <Section title="File">
      <MenuRow
        title="Encoding"
        value={
          hasBom && encoding === 'utf8'
            ? `${encodingTitle} with BOM`
            : encodingTitle
        }
        items={createChoiceItems(ENCODINGS, encoding)}
        onSelect={id => tab.update({format: changeEncoding(tab.format, id)})}
      />
      <MenuRow
        title="Line ending"
        value={isMixed ? 'Mixed' : LINE_ENDINGS[lineEnding].title}
        items={createChoiceItems(LINE_ENDINGS, isMixed ? null : lineEnding)}
        onSelect={id => tab.update({format: changeLineEnding(tab.format, id)})}
      />
      <SizeRow />
      {file ? (
        <CopyableRow
          title="Path"
          name="path"
          value={path}
          copiedText={file.path ?? path}
        />
      ) : (
        <Row title="Path" value="Unsaved" />
      )}
    </Section>
  );
});

const styles = StyleSheet.create({
  choice: {alignItems: 'center', flexDirection: 'row', gap: 4},
});
