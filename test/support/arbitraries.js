import fc from 'fast-check';

/** Text made of `pieces`, so that the interesting characters are frequent. */
export function createTextArbitrary(pieces, maxLength = 20) {
  return fc
    .array(fc.constantFrom(...pieces), {maxLength})
    .map(parts => parts.join(''));
}

/** Returns the edit between `first` and `second`, wrapped into a text of `length`. */
export function resolveEdit(length, {first, second, text}) {
  const [start, end] = [first, second]
    .map(position => position % (length + 1))
    .sort((a, b) => a - b);
  return {start, end, text};
}

export function applyToString(source, {start, end, text}) {
  return source.slice(0, start) + text + source.slice(end);
}
