import {render, screen} from '@testing-library/react-native';
import {ThemeContext} from '../../../src/components/context';
import {HighlightedText} from '../../../src/components/editor/highlighted_text';
import {COLORS} from '../../../src/theme/colors';
import {FONTS} from '../../../src/theme/fonts';
import {PALETTES} from '../../../src/theme/palettes';

const THEME = {
  scheme: 'dark',
  colors: COLORS.dark,
  syntax: PALETTES.harbor.dark,
};

function renderText(props) {
  render(
    <ThemeContext value={THEME}>
      <HighlightedText {...props} />
    </ThemeContext>,
  );
}

test('colours a token from the current palette', () => {
  renderText({text: '[12]', language: 'json'});
  expect(screen.getByText('12')).toHaveStyle({color: THEME.syntax.number});
});

test('uses the bold face of the given font', () => {
  renderText({text: '**a**', language: 'markdown', font: FONTS.literata});
  expect(screen.getByText('a')).toHaveStyle({fontFamily: 'Literata-Bold'});
});

test('shows very long text as one span', () => {
  const text = '1\n'.repeat(20000);
  renderText({text, language: 'json'});
  expect(screen.toJSON().children).toEqual([text]);
});
