import {ICON_PROPS} from '../../theme/metrics';
import {useTheme} from '../context';

/** `glyph` is a Lucide component, and `color` is a key of the theme's colours. */
export function Icon({glyph: Glyph, color = 'text', ...props}) {
  const {colors} = useTheme();
  return <Glyph {...ICON_PROPS} color={colors[color]} aria-hidden {...props} />;
}
