import {Commands} from '../../src/api/native_editor_view';
import {renderTextView} from './render_text_view';

/** Returns the arguments that the native view receives for one command. */
function sendCommand(name, commandArguments) {
  const command = jest.spyOn(Commands, name).mockImplementation();
  renderTextView().commands[name](commandArguments);
  return command.mock.lastCall[1];
}

test('passes the payload itself to an event handler', () => {
  const onEditorFocus = jest.fn();
  const {nativeProps} = renderTextView({onEditorFocus});
  nativeProps.onEditorFocus({nativeEvent: {isFocused: true}});
  expect(onEditorFocus).toHaveBeenCalledWith({isFocused: true});
});

test.each(['', '\uFEFFa', 'a\0b'])('prefixes the text %j', text => {
  expect(sendCommand('setText', {text})).toEqual({text: `>${text}`});
});

test('prefixes the text of an edit', () => {
  const edit = {start: 0, end: 1, text: 'a'};
  expect(sendCommand('applyEdit', {edit}).edit).toEqual({...edit, text: '>a'});
});

test.each([
  [null, {}],
  [0, {anchorIndex: 0}],
])('sends the anchorIndex %j as %j', (anchorIndex, expected) => {
  expect(sendCommand('applyEdit', {anchorIndex})).toStrictEqual(expected);
});

test('sends an empty object for a command without arguments', () => {
  expect(sendCommand('flush')).toStrictEqual({});
});

test('sends only the fields that a decoration style sets', () => {
  const decorationStyles = [{color: '#FF8800', isBold: false}];
  const {nativeProps} = renderTextView({decorationStyles});
  expect(nativeProps.textStyle.decorationStyles).toStrictEqual([
    {color: 0xffff8800, isBold: false},
  ]);
});
