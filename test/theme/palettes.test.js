import {COLORS} from '../../src/theme/colors';
import {getDecorationStyles} from '../../src/theme/decoration_styles';
import {PALETTES} from '../../src/theme/palettes';

const MIN_CONTRAST = 4.5;

/** Relative luminance, as WCAG 2 defines it. */
function getLuminance(color) {
  const [red, green, blue] = [1, 3, 5]
    .map(index => parseInt(color.slice(index, index + 2), 16) / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...colors) {
  const values = colors.map(color => getLuminance(color) + 0.05);
  return Math.max(...values) / Math.min(...values);
}

const CASES = Object.keys(PALETTES).flatMap(palette =>
  Object.keys(COLORS).flatMap(scheme =>
    ['background', 'currentLine'].map(surface => [palette, scheme, surface]),
  ),
);

test.each(CASES)(
  'every style of %s %s has a contrast of 4.5 on %s',
  (palette, scheme, surface) => {
    const colors = COLORS[scheme];
    const syntax = PALETTES[palette][scheme];
    const faintStyles = getDecorationStyles({scheme, colors, syntax}).filter(
      ({color = colors.text, backgroundColor = colors[surface]}) =>
        getContrast(color, backgroundColor) < MIN_CONTRAST,
    );
    expect(faintStyles).toEqual([]);
  },
);

test.each(CASES.filter(([, , surface]) => surface === 'background'))(
  '%s %s defines every colour',
  (palette, scheme) => {
    expect(Object.keys(PALETTES[palette][scheme])).toEqual(
      Object.keys(PALETTES.ember.light),
    );
  },
);
