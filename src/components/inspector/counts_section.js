import {observer} from 'mobx-react';
import {formatNumber} from '../../utils/numbers';
import {Row} from '../cells/row';
import {Section} from '../cells/section';
import {useStores} from '../context';
import {CopyableRow} from './copyable';

const ROWS = [
  {key: 'wordCount', title: 'Words', name: 'word count'},
  {key: 'lineCount', title: 'Lines', name: 'line count'},
  {key: 'characterCount', title: 'Characters', name: 'character count'},
];

/** With a selection, a row reads `7 of 16` and copies the selection's count. */
export const CountsSection = observer(function CountsSection() {
  const {total, selected} = useStores().counts;
  return (
    <Section title={selected ? 'Counts in selection' : 'Counts'}>
      {ROWS.map(({key, title, name}) =>
        total ? (
          <CopyableRow
            key={key}
            title={title}
            name={name}
            value={[selected, total]
              .filter(Boolean)
              .map(counts => formatNumber(counts[key]))
              .join(' of ')}
            copiedText={String((selected ?? total)[key])}
          />
        ) : (
          <Row key={key} title={title} value="Counting…" />
        ),
      )}
    </Section>
  );
});
