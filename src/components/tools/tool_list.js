import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import {observer} from 'mobx-react';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {searchTools} from '../../text/tools/search';
import {SCREEN_MARGIN} from '../../theme/metrics';
import {Row} from '../cells/row';
import {Section} from '../cells/section';
import {useStores} from '../context';
import {Button} from '../controls/button';
import {EmptyState} from '../controls/empty_state';
import {Label} from '../controls/label';
import {TextField} from '../controls/text_field';
import {SheetBody, useSheetSpace} from '../sheets/sheet';
import {SheetHeader} from '../sheets/sheet_header';
import {TOOL_ICONS} from './tool_icons';

function NoResults({isMinimal, onClear}) {
  const message = 'No tool matches your search.';
  const action = {title: 'Show All Tools', onPress: onClear};
  return isMinimal ? (
    <View style={styles.minimalNoResults}>
      <Label color="secondaryText">{message}</Label>
      <Button variant="text" {...action} />
    </View>
  ) : (
    <EmptyState icon={SearchX} message={message} action={action} />
  );
}

export const ToolList = observer(function ToolList({subtitle}) {
  const {tools} = useStores();
  const {isCompact, isMinimal} = useSheetSpace();
  const [query, setQuery] = useState('');
  const sections = searchTools(query);
  const firstResult = query.trim() === '' ? null : sections[0]?.tools[0];
  return (
    <>
      <SheetHeader
        title="Text Tools"
        subtitle={subtitle}
        isCompact={isCompact}
        onClose={() => tools.close()}
      />
      <TextField
        label="Search tools"
        placeholder="Search tools"
        icon={Search}
        isCode={false}
        autoFocus={tools.hasHardwareKeyboard}
        clearButtonMode="while-editing"
        returnKeyType="go"
        value={query}
        onChangeText={setQuery}
        onSubmitEditing={() => firstResult && tools.selectTool(firstResult.id)}
        style={styles.search}
      />
      {sections.length === 0 ? (
        <NoResults isMinimal={isMinimal} onClear={() => setQuery('')} />
      ) : (
        <SheetBody key={query} reachesBottom>
          {sections.map(section => (
            <Section
              key={section.title}
              title={isMinimal ? null : section.title}
              style={styles.section}>
              {section.tools.map(({id, title, hasForm}) => (
                <Row
                  key={id}
                  icon={TOOL_ICONS[id]}
                  title={title}
                  hasChevron={hasForm}
                  onPress={() => tools.selectTool(id)}
                />
              ))}
            </Section>
          ))}
        </SheetBody>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  search: {marginBottom: 8, marginHorizontal: SCREEN_MARGIN},
  minimalNoResults: {alignItems: 'center', flex: 1, justifyContent: 'center'},
  section: {marginTop: 8},
});
