import {useState} from 'react';
import {dialogs} from './dialogs';
import {formatDirectory} from './format';
import {Sheet, showOverlay} from './overlay';

const DEFAULT_DIRECTORY = 'On My Device';

async function confirmReplacement(displayName) {
  const buttonId = await dialogs.choose({
    title: 'Replace Existing Item?',
    message: `The file “${displayName}” already exists in this location.`,
    buttons: [
      {id: 'stop', title: 'Stop', style: 'cancel'},
      {id: 'replace', title: 'Replace', style: 'destructive'},
    ],
  });
  return buttonId === 'replace';
}

function ExportDialog({displayName, entries, onClose}) {
  const [directory, setDirectory] = useState(DEFAULT_DIRECTORY);

  async function handleSave() {
    const path = `${directory}/${displayName}`;
    const isNew = entries.every(entry => entry.path !== path);
    if (isNew || (await confirmReplacement(displayName))) {
      onClose(path);
    }
  }

  return (
    <Sheet
      title="Save to Files"
      action={
        <button className="primary" onClick={handleSave}>
          Save
        </button>
      }
      onCancel={() => onClose(null)}>
      <h2>Save “{displayName}” in</h2>
      <div className="group" role="radiogroup" aria-label="Location">
        {entries
          .filter(entry => entry.isDirectory)
          .map(({path}) => (
            <button
              key={path}
              className="row"
              role="radio"
              aria-label={formatDirectory(path)}
              aria-checked={path === directory}
              onClick={() => setDirectory(path)}>
              <span className="title">{formatDirectory(path)}</span>
            </button>
          ))}
      </div>
    </Sheet>
  );
}

/** Resolves to the drive path to write, or null when cancelled. */
export function chooseExportPath(displayName, entries) {
  return showOverlay(close => (
    <ExportDialog displayName={displayName} entries={entries} onClose={close} />
  ));
}
