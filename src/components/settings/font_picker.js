import {observer} from 'mobx-react';
import {StyleSheet, View} from 'react-native';
import {FONTS} from '../../theme/fonts';
import {Section} from '../cells/section';
import {useStores} from '../context';
import {Label} from '../controls/label';
import {ChoiceRow} from './choice_row';

export const FontPicker = observer(function FontPicker() {
  const {settings} = useStores();
  return (
    <View role="radiogroup" aria-label="Font">
      <Section>
        {Object.entries(FONTS).map(([id, {title, regular}]) => (
          <ChoiceRow
            key={id}
            title={title}
            titleStyle={[styles.title, {fontFamily: regular}]}
            isChecked={id === settings.values.fontFamily}
            onPress={() => settings.setValue('fontFamily', id)}>
            <Label
              variant="code"
              color="secondaryText"
              numberOfLines={1}
              style={{fontFamily: regular}}>
              The quick brown fox, 0123
            </Label>
          </ChoiceRow>
        ))}
      </Section>
    </View>
  );
});

const styles = StyleSheet.create({title: {fontSize: 17}});
