import {observer} from 'mobx-react';
import {useMemo} from 'react';
import {View} from 'react-native';
import {MAX_FONT_SCALE, RADIUS} from '../../theme/metrics';
import {PALETTES} from '../../theme/palettes';
import {Section} from '../cells/section';
import {createStylesHook, ThemeContext, useStores, useTheme} from '../context';
import {HighlightedText} from '../editor/highlighted_text';
import {ChoiceRow} from './choice_row';

const SAMPLE_TEXT = 'stop: "Belém" # tram\nzone: [1, 2, null]';

function PaletteSample({palette}) {
  const styles = useStyles();
  const theme = useTheme();
  const sampleTheme = useMemo(
    () => ({...theme, syntax: palette[theme.scheme]}),
    [palette, theme],
  );
  return (
    <View style={styles.sample}>
      <ThemeContext value={sampleTheme}>
        <HighlightedText
          text={SAMPLE_TEXT}
          language="yaml"
          maxFontSizeMultiplier={MAX_FONT_SCALE.bar}
          style={styles.text}
        />
      </ThemeContext>
    </View>
  );
}

export const PalettePicker = observer(function PalettePicker() {
  const {settings} = useStores();
  return (
    <View role="radiogroup" aria-label="Highlight colors">
      <Section>
        {Object.entries(PALETTES).map(([id, palette]) => (
          <ChoiceRow
            key={id}
            title={palette.title}
            isChecked={id === settings.values.palette}
            onPress={() => settings.setValue('palette', id)}>
            <PaletteSample palette={palette} />
          </ChoiceRow>
        ))}
      </Section>
    </View>
  );
});

const useStyles = createStylesHook(({colors}) => ({
  sample: {
    backgroundColor: colors.background,
    borderColor: colors.border,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    paddingHorizontal: 12,
    paddingVertical: 8,
  },
  text: {fontSize: 13, lineHeight: 20},
}));
