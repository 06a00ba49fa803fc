import fc from 'fast-check';
import {skipLines} from '../../../src/text/languages/skip_lines';
import {TOKENIZERS, tokenizeText} from '../../../src/text/languages/tokenize';
import {sourceArbitrary} from '../../support/highlighting';

test.each(Object.keys(TOKENIZERS))(
  'reaches the same %s state as tokenizing every line',
  language => {
    const tokenizer = TOKENIZERS[language];
    const property = fc.property(sourceArbitrary, source => {
      expect(
        skipLines(tokenizer, `${source}\n`, tokenizer.initialState),
      ).toEqual(tokenizeText(language, source).pop().endState);
    });
    fc.assert(property, {numRuns: 2000});
  },
);
