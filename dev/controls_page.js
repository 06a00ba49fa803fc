import {createRoot} from 'react-dom/client';
import {
  getControls,
  OPEN_CHANNEL_NAME,
  setControls,
  SWITCHES,
} from './controls';
import {callServer} from './fakes/server_client';

const openChannel = new BroadcastChannel(OPEN_CHANNEL_NAME);

function ControlsPage({files}) {
  return (
    <>
      <h1>Preview controls</h1>
      <h2>This browser profile</h2>
      <div className="group">
        {SWITCHES.map(({name, label}) => (
          <label key={name} className="row">
            {label}
            <input
              type="checkbox"
              role="switch"
              defaultChecked={getControls()[name]}
              onChange={event => setControls({[name]: event.target.checked})}
            />
          </label>
        ))}
      </div>
      <h2>Open from Files</h2>
      <div className="group">
        {files.map(({path}) => (
          <button
            key={path}
            className="row"
            onClick={() => openChannel.postMessage(path)}>
            {path}
          </button>
        ))}
      </div>
    </>
  );
}

callServer('listEntries').then(({entries}) => {
  createRoot(document.getElementById('root')).render(
    <ControlsPage files={entries.filter(entry => !entry.isDirectory)} />,
  );
});
