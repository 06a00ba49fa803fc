/* Renders the whole app with React Native's iOS modules, which the preview never loads. */
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {spy} from 'mobx';
import {useEffect, useImperativeHandle} from 'react';
import {View} from 'react-native';
import {App} from '../../src/screens/App';
import {MemoryTextView} from '../fakes/memory_text_view';
import {createFakePlatform} from '../fakes/platform';
import {advanceTime} from '../support/stores';

function createTextView(view) {
  return function TextView({ref, ...props}) {
    view.handlers = props;
    useImperativeHandle(ref, () => view);
    useEffect(() => view.handlers.onEditorReady(), []);
    return null;
  };
}

function Menu({children}) {
  return <View>{children}</View>;
}

function perform(action) {
  return act(async () => {
    action();
    await advanceTime(500);
  });
}

async function renderWithFile(text) {
  const view = new MemoryTextView();
  const platform = createFakePlatform({TextView: createTextView(view), Menu});
  render(<App platform={platform} />);
  await perform(() => {});
  await perform(() =>
    platform.files.opens.emit([platform.files.putFile('a.md', text)]),
  );
  await perform(() => {});
  return {platform, view};
}

/** Resolves to the names of the observer components that `action` invalidates. */
async function getRenderedComponents(action) {
  const names = new Set();
  const stopSpying = spy(({type, name}) => {
    if (type === 'scheduled-reaction' && name.startsWith('observer')) {
      names.add(name.slice('observer'.length));
    }
  });
  await perform(action);
  stopSpying();
  return [...names].sort();
}

test('a keystroke re-renders only the status labels', async () => {
  const {view} = await renderWithFile('# Title\n');
  await perform(() => view.type('a'));
  expect(await getRenderedComponents(() => view.type('b'))).toEqual([
    'CountsLabel',
    'PositionButton',
  ]);
});

test('VoiceOver can move a tab', async () => {
  const {platform} = await renderWithFile('');
  await perform(() => platform.menuBar.emit('newTab'));
  await perform(() =>
    fireEvent(screen.getByLabelText('Untitled'), 'accessibilityAction', {
      nativeEvent: {actionName: 'moveLeft'},
    }),
  );
  const closeButtons = screen.getAllByLabelText(/^Close /);
  expect(closeButtons[0]).toHaveAccessibleName('Close Untitled');
});

test('VoiceOver can leave minimal mode', async () => {
  const {platform} = await renderWithFile('');
  await perform(() => platform.menuBar.emit('minimalMode'));
  await perform(() =>
    fireEvent(screen.getByLabelText('Leave minimal mode'), 'accessibilityTap'),
  );
  expect(screen.getByLabelText('Save')).toBeOnTheScreen();
});

test.each([
  ['find', 'Find text'],
  ['tool:prefixSuffix', 'Prefix'],
  ['settings', 'Tab width'],
])('the command %s shows the control %s', async (commandId, label) => {
  const {platform} = await renderWithFile('# Title\n');
  await perform(() => platform.menuBar.emit(commandId));
  expect(screen.getByLabelText(label)).toBeOnTheScreen();
});
