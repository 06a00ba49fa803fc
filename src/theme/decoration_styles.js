import {DECORATION_NAMES} from '../text/decoration_types';

/** Returns the text view's `decorationStyles`, indexed by `DECORATION`. */
export function getDecorationStyles({colors, syntax}) {
  const styles = {
    heading: {color: syntax.heading, isBold: true},
    strong: {isBold: true},
    emphasis: {isItalic: true},
    muted: {color: syntax.comment},
    code: {color: syntax.string},
    link: {color: syntax.link},
    keyword: {color: syntax.keyword},
    string: {color: syntax.string},
    number: {color: syntax.number},
    property: {color: syntax.property},
    comment: {color: syntax.comment, isItalic: true},
    punctuation: {color: syntax.punctuation},
    // Not bold: in a proportional font that would move text as the cursor does.
    bracket: {color: colors.text, backgroundColor: colors.border},
    match: {color: colors.text, backgroundColor: colors.match},
    currentMatch: {color: colors.text, backgroundColor: colors.currentMatch},
  };
  return DECORATION_NAMES.map(name => styles[name]);
}
