import {formatByteCount} from './format';
import {Sheet, showOverlay} from './overlay';

/** The browser's download stands for every share destination. */
export function shareFile(displayName, bytes) {
  const url = URL.createObjectURL(new Blob([bytes]));
  return showOverlay(close => (
    <Sheet title="Share" onCancel={() => close(false)}>
      <h2>
        {displayName} · {formatByteCount(bytes.length)}
      </h2>
      <div className="group">
        <a
          className="row"
          role="button"
          href={url}
          download={displayName}
          onClick={() => close(true)}>
          Download
        </a>
      </div>
    </Sheet>
  ));
}
