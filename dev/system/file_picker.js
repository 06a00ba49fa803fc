import {useState} from 'react';
import {formatByteCount, formatDirectory} from './format';
import {Sheet, showOverlay} from './overlay';

function getDirectory({path}) {
  return path.split('/').slice(0, -1).join('/');
}

function FileRow({file, isSelected, onClick}) {
  const name = file.path.split('/').at(-1);
  return (
    <button
      className="row"
      aria-label={name}
      aria-pressed={isSelected}
      onClick={onClick}>
      <span className="title">{name}</span>
      <span className="detail">{formatByteCount(file.byteCount)}</span>
    </button>
  );
}

function FilePicker({files, onClose}) {
  // Null outside Select mode.
  const [selectedFiles, setSelectedFiles] = useState(null);

  function handleFileClick(file) {
    if (selectedFiles === null) {
      onClose([file]);
    } else if (selectedFiles.includes(file)) {
      setSelectedFiles(selectedFiles.filter(other => other !== file));
    } else {
      setSelectedFiles([...selectedFiles, file]);
    }
  }

  const action =
    selectedFiles === null ? (
      <button onClick={() => setSelectedFiles([])}>Select</button>
    ) : (
      <button
        className="primary"
        disabled={selectedFiles.length === 0}
        onClick={() => onClose(selectedFiles)}>
        Open
      </button>
    );

  return (
    <Sheet title="Files" action={action} onCancel={() => onClose([])}>
      {files.length === 0 ? <p className="empty">No files</p> : null}
      {[...Map.groupBy(files, getDirectory)].map(([directory, group]) => (
        <section key={directory} aria-label={formatDirectory(directory)}>
          <h2>{formatDirectory(directory)}</h2>
          <div className="group">
            {group.map(file => (
              <FileRow
                key={file.path}
                file={file}
                isSelected={selectedFiles?.includes(file)}
                onClick={() => handleFileClick(file)}
              />
            ))}
          </div>
        </section>
      ))}
    </Sheet>
  );
}

/** Resolves to the drive entries that the user picks, empty when cancelled. */
export function chooseFiles(entries) {
  const files = entries.filter(entry => !entry.isDirectory);
  return showOverlay(close => <FilePicker files={files} onClose={close} />);
}
