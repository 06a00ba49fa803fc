import {createCloudDevice} from '../cloud/cloud_device.mjs';
import {DELAY, getControls, onControlsChange} from '../controls';
import {callServer} from './server_client';

const STATE_KEY = 'sheaf.cloud';

function getConditions() {
  const {isOffline, isSignedOut, isQuotaExceeded, isCloudDelayed} =
    getControls();
  const cloudDelay = isCloudDelayed ? DELAY : 0;
  return {isOffline, isSignedOut, isQuotaExceeded, cloudDelay};
}

/** Connects this browser profile, as one device, to the server's cloud. */
export function createCloudStore(serverEvents) {
  const remote = {
    async exchange(changes) {
      return (await callServer('exchange', {}, JSON.stringify(changes))).values;
    },
    onChange: listener => serverEvents.addEventListener('cloud', listener),
  };
  const device = createCloudDevice(remote, {
    initialConditions: getConditions(),
    initialState: JSON.parse(localStorage.getItem(STATE_KEY)),
    saveState: state => localStorage.setItem(STATE_KEY, JSON.stringify(state)),
  });
  onControlsChange(() => device.setConditions(getConditions()));
  return device.cloudStore;
}
