import {TOKEN_NAMES} from './languages/tokens';

/** In the order of the text view's `decorationStyles`. A token's type is its index here too. */
export const DECORATION_NAMES = [
  ...TOKEN_NAMES,
  'bracket',
  'match',
  'currentMatch',
];

/** Style indexes by name. */
export const DECORATION = Object.fromEntries(
  DECORATION_NAMES.map((name, index) => [name, index]),
);
