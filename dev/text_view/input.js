import {deleteCharBackwardStrict, standardKeymap} from '@codemirror/commands';
import {EditorView, keymap} from '@codemirror/view';

const HISTORY_COMMAND_NAMES = {historyUndo: 'undo', historyRedo: 'redo'};

export function typeText(view, text) {
  if (!view.state.readOnly) {
    view.dispatch(view.state.replaceSelection(text), {
      scrollIntoView: true,
      userEvent: 'input.type',
    });
  }
  return true;
}

/** Returns extensions that make keys act as in UITextView, with no indentation rules. */
export function createInput(sendCommand) {
  const bindCommand = commandName => () => {
    sendCommand(commandName);
    return true;
  };
  const insertNewline = view => typeText(view, '\n');
  const isSelectionEmpty = (_event, view) => view.state.selection.main.empty;

  return [
    keymap.of([
      {key: 'Enter', run: insertNewline, shift: insertNewline},
      {
        key: 'Backspace',
        run: deleteCharBackwardStrict,
        shift: deleteCharBackwardStrict,
      },
      {
        key: 'Tab',
        run: view =>
          view.state.selection.main.empty
            ? typeText(view, '\t')
            : bindCommand('indent')(),
        shift: bindCommand('outdent'),
      },
      ...['Meta-z', 'Ctrl-z'].map(key => ({
        key,
        run: bindCommand('undo'),
        shift: bindCommand('redo'),
      })),
      ...standardKeymap,
    ]),
    EditorView.domEventHandlers({
      // Without a selection, CodeMirror would copy or cut the whole line.
      copy: isSelectionEmpty,
      cut: isSelectionEmpty,
      beforeinput({inputType}) {
        const commandName = HISTORY_COMMAND_NAMES[inputType];
        return commandName !== undefined && bindCommand(commandName)();
      },
    }),
  ];
}
