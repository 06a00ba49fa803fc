import {tokenizeLine} from './tokenize';

/**
 * Returns the state after `text`, whose last character must be a newline.
 * Only the lines that contain a state marker are tokenized.
 */
export function skipLines(tokenizer, text, startState) {
  const markerIndexes = new Map();
  let state = startState;
  let offset = 0;

  // An index is kept until it is passed, so each marker scans `text` once.
  function findMarker(marker) {
    let index = markerIndexes.get(marker) ?? -1;
    if (index < offset) {
      index = text.indexOf(marker, offset);
      index = index === -1 ? text.length : index;
      markerIndexes.set(marker, index);
    }
    return index;
  }

  while (offset < text.length) {
    const markers = tokenizer.getStateMarkers(state);
    const index = Math.min(text.length, ...markers.map(findMarker));
    if (index === text.length) {
      break;
    }
    const start = index === offset ? offset : text.lastIndexOf('\n', index) + 1;
    const end = text.indexOf('\n', index);
    state = tokenizeLine(tokenizer, text.slice(start, end), state).endState;
    offset = end + 1;
  }
  return state;
}
