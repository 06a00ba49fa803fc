import {Modal, showOverlay} from './overlay';

const INPUT_MODES = {'number-pad': 'numeric', 'decimal-pad': 'decimal'};

function Alert({title, message, onCancel, children}) {
  return (
    <Modal
      className="alert"
      role="alertdialog"
      aria-label={title}
      onCancel={onCancel}>
      <h1>{title}</h1>
      {message ? <p>{message}</p> : null}
      {children}
    </Modal>
  );
}

function choose({title, message, buttons}) {
  const cancelButtons = buttons.filter(({style}) => style === 'cancel');
  const otherButtons = buttons.filter(({style}) => style !== 'cancel');
  // iOS puts Cancel first in a row of two, and last in a column.
  const isRow = buttons.length === 2;
  const orderedButtons = isRow
    ? [...cancelButtons, ...otherButtons]
    : [...otherButtons, ...cancelButtons];

  return showOverlay(close => (
    <Alert
      title={title}
      message={message}
      onCancel={() => cancelButtons.forEach(({id}) => close(id))}>
      <div className={isRow ? 'buttons horizontal' : 'buttons'}>
        {orderedButtons.map(button => (
          <button
            key={button.id}
            className={button.style}
            onClick={() => close(button.id)}>
            {button.title}
          </button>
        ))}
      </div>
    </Alert>
  ));
}

function prompt({title, message, defaultValue, confirmTitle, keyboardType}) {
  return showOverlay(close => (
    <Alert title={title} message={message} onCancel={() => close(null)}>
      <form
        onSubmit={event => {
          event.preventDefault();
          close(event.currentTarget.elements.text.value);
        }}>
        <input
          type="text"
          name="text"
          aria-label={title}
          defaultValue={defaultValue}
          inputMode={INPUT_MODES[keyboardType]}
          autoComplete="off"
          spellCheck={false}
        />
        <div className="buttons horizontal">
          <button type="button" className="cancel" onClick={() => close(null)}>
            Cancel
          </button>
          <button type="submit">{confirmTitle ?? 'OK'}</button>
        </div>
      </form>
    </Alert>
  ));
}

export const dialogs = {choose, prompt};
