import {
  getPresetPairs,
  isPresetPair,
  isSamePair,
} from '../../text/tools/affix_pairs';
import {showWhitespace, truncateText} from '../../text/tools/preview';
import {useStores} from '../context';
import {ChipRow} from './chip_row';

const MAX_AFFIX_LENGTH = 10;
const EMPTY_PAIR = {prefix: '', suffix: ''};

function formatPair({prefix, suffix}) {
  return [prefix, suffix]
    .map(affix => showWhitespace(truncateText(affix, MAX_AFFIX_LENGTH)))
    .join('…');
}

function describePair({prefix, suffix}) {
  return `Recent: prefix ${prefix || 'none'}, suffix ${suffix || 'none'}`;
}

/** The recent pairs, then the presets. Tapping the selected chip clears the fields. */
export function AffixChips({form: {values, language, recentPairs}}) {
  const {tools} = useStores();
  const createChip = ({prefix, suffix}, props) => {
    const isSelected = isSamePair({prefix, suffix}, values);
    const onPress = () =>
      tools.setValues(isSelected ? EMPTY_PAIR : {prefix, suffix});
    return {...props, isSelected, onPress};
  };
  const recentChips = recentPairs
    .filter(pair => !isPresetPair(pair, language))
    .map(pair =>
      createChip(pair, {
        title: formatPair(pair),
        'aria-label': describePair(pair),
        isCode: true,
      }),
    );
  const presetChips = getPresetPairs(language).map(pair =>
    createChip(pair, {title: pair.title}),
  );
  return <ChipRow label="Presets" chips={[...recentChips, ...presetChips]} />;
}
