/* An affix pair is `{prefix, suffix}`. */
import {LANGUAGES} from '../languages/catalog';
import {isFieldText} from './fields';

const MAX_RECENT_PAIR_COUNT = 5;

/** Returns the preset pairs, each with a `title`. */
export function getPresetPairs(language) {
  return [
    {title: 'Bullets', prefix: '- ', suffix: ''},
    {title: 'Checklist', prefix: '- [ ] ', suffix: ''},
    {title: 'Quote', prefix: '> ', suffix: ''},
    {title: 'Comment', ...LANGUAGES[language].comment},
    {title: '"Quoted",', prefix: '"', suffix: '",'},
    {title: 'Tab', prefix: '\t', suffix: ''},
  ];
}

export function isSamePair(first, second) {
  return first.prefix === second.prefix && first.suffix === second.suffix;
}

export function isPresetPair(pair, language) {
  return getPresetPairs(language).some(preset => isSamePair(preset, pair));
}

function isValidPair(pair) {
  return (
    isFieldText(pair?.prefix) &&
    isFieldText(pair.suffix) &&
    pair.prefix + pair.suffix !== ''
  );
}

/** Returns the first valid and distinct `pairs`, as many as are remembered. */
export function selectRecentPairs(pairs) {
  return pairs
    .filter(isValidPair)
    .filter(
      (pair, index, validPairs) =>
        validPairs.findIndex(other => isSamePair(other, pair)) === index,
    )
    .slice(0, MAX_RECENT_PAIR_COUNT)
    .map(({prefix, suffix}) => ({prefix, suffix}));
}
