import {StateEffect, StateField} from '@codemirror/state';
import {Decoration, EditorView} from '@codemirror/view';

export const replaceDecorations = StateEffect.define();

/** Decorations move with edits, as attributes of a text storage do. */
export const decorationField = StateField.define({
  create: () => Decoration.none,
  update: (decorations, {effects, changes}) =>
    effects.find(effect => effect.is(replaceDecorations))?.value ??
    decorations.map(changes),
  provide: field => EditorView.decorations.from(field),
});

/** Splits overlapping `ranges` into segments that list their styles in order. */
export function splitRanges(ranges, documentLength) {
  const offsets = ranges
    .filter((_, index) => index % 3 !== 2)
    .map(offset => Math.min(offset, documentLength));
  const boundaries = [...new Set(offsets)].sort((left, right) => left - right);
  const indexByOffset = new Map(
    boundaries.map((offset, index) => [offset, index]),
  );
  const segments = boundaries
    .slice(1)
    .map((end, index) => ({start: boundaries[index], end, styleIndexes: []}));

  for (let rangeIndex = 0; rangeIndex < ranges.length / 3; rangeIndex++) {
    const firstIndex = indexByOffset.get(offsets[2 * rangeIndex]);
    const endIndex = indexByOffset.get(offsets[2 * rangeIndex + 1]);
    for (let index = firstIndex; index < endIndex; index++) {
      segments[index].styleIndexes.push(ranges[3 * rangeIndex + 2]);
    }
  }
  return segments.filter(segment => segment.styleIndexes.length > 0);
}

/** Returns the segments that `state` draws, at their current offsets. */
export function getSegments(state) {
  const segments = [];
  state
    .field(decorationField)
    .between(0, state.doc.length, (start, end, {spec}) => {
      segments.push({start, end, styleIndexes: spec.styleIndexes});
    });
  return segments;
}

function getCss(styleIndexes, {decorationStyles, font}) {
  const getField = name =>
    styleIndexes
      .map(index => decorationStyles[index]?.[name])
      .findLast(value => value !== undefined && value !== null);
  const italicFamily = getField('isItalic') ? font.italic : font.regular;
  return [
    `font-family: "${getField('isBold') ? font.bold : italicFamily}"`,
    `color: ${getField('color') ?? 'inherit'}`,
    `background-color: ${getField('backgroundColor') ?? 'transparent'}`,
  ].join(';');
}

export function createDecorations(segments, props) {
  return Decoration.set(
    segments.map(({start, end, styleIndexes}) =>
      Decoration.mark({
        styleIndexes,
        attributes: {style: getCss(styleIndexes, props)},
      }).range(start, end),
    ),
    true,
  );
}
