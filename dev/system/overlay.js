import {useLayoutEffect, useRef} from 'react';
import {createRoot} from 'react-dom/client';

let overlayCount = 0;

export function isOverlayOpen() {
  return overlayCount > 0;
}

/** Shows `render(close)` above the app, and resolves to the argument of `close`. */
export function showOverlay(render) {
  const container = document.createElement('div');
  container.className = 'system';
  document.body.append(container);
  const root = createRoot(container);
  overlayCount += 1;

  return new Promise(resolve => root.render(render(resolve))).finally(() => {
    overlayCount -= 1;
    root.unmount();
    container.remove();
  });
}

/** A modal `<dialog>`, which also disarms the focus trap of the app's sheets. */
export function Modal({onCancel, ...props}) {
  const dialogRef = useRef(null);

  useLayoutEffect(() => {
    const dialog = dialogRef.current;
    dialog.showModal();
    const input = dialog.querySelector('input[type=text]');
    (input ?? dialog).focus();
    input?.select();
    return () => dialog.close();
  }, []);

  function handleCancel(event) {
    event.preventDefault();
    onCancel();
  }

  return (
    <dialog ref={dialogRef} tabIndex={-1} onCancel={handleCancel} {...props} />
  );
}

/** A system sheet, with Cancel and `action` on either side of its title. */
export function Sheet({title, action, onCancel, children}) {
  return (
    <Modal className="sheet" aria-label={title} onCancel={onCancel}>
      <header>
        <button onClick={onCancel}>Cancel</button>
        <h1>{title}</h1>
        {action}
      </header>
      <div className="content">{children}</div>
    </Modal>
  );
}
