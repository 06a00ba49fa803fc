import {useWindowDimensions} from 'react-native';
import {MAX_FONT_SCALE} from '../../theme/metrics';

/** Returns the Dynamic Type factor of the preview's text, for what is sized to match it. */
export function useFontScale() {
  return Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE.content);
}
