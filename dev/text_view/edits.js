function splitsSurrogatePair(doc, offset) {
  return (
    offset > 0 &&
    doc.sliceString(offset - 1, offset + 1).codePointAt(0) > 0xffff
  );
}

/** Returns the edits of a view update, each relative to the text after the one before. */
export function getEdits({changes, startState: {doc}}) {
  const edits = [];
  changes.iterChanges((from, to, newFrom, _newTo, inserted) => {
    const prefix = splitsSurrogatePair(doc, from)
      ? doc.sliceString(from - 1, from)
      : '';
    const suffix = splitsSurrogatePair(doc, to)
      ? doc.sliceString(to, to + 1)
      : '';
    edits.push({
      start: newFrom - prefix.length,
      end: newFrom + (to - from) + suffix.length,
      text: prefix + inserted.toString() + suffix,
    });
  });
  return edits;
}
