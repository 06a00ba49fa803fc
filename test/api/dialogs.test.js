import {Alert} from 'react-native';
import {dialogs} from '../../src/api/dialogs';

function pressButton(methodName, index, text) {
  jest
    .spyOn(Alert, methodName)
    .mockImplementation((title, message, buttons) =>
      buttons[index].onPress(text),
    );
}

test('resolves to the id of the pressed button', async () => {
  pressButton('alert', 1);
  const buttons = [{id: 'save'}, {id: 'discard'}];
  expect(await dialogs.choose({buttons})).toBe('discard');
});

test('resolves a confirmed prompt to its text', async () => {
  pressButton('prompt', 1, '12');
  expect(await dialogs.prompt({confirmTitle: 'Go'})).toBe('12');
});

test('resolves a cancelled prompt to null', async () => {
  pressButton('prompt', 0, '12');
  expect(await dialogs.prompt({confirmTitle: 'Go'})).toBeNull();
});
