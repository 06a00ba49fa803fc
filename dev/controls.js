export const CONTROLS_KEY = 'sheaf.controls';
export const OPEN_CHANNEL_NAME = 'sheaf.open';

/** The switches of `/controls`. Each is off by default. */
export const SWITCHES = [
  {name: 'isOffline', label: 'Offline'},
  {name: 'isSignedOut', label: 'Signed out of iCloud'},
  {name: 'isQuotaExceeded', label: 'iCloud refuses writes'},
  {name: 'isCloudDelayed', label: 'Delay iCloud by 5 seconds'},
  {name: 'areReadsDelayed', label: 'Delay file reads by 5 seconds'},
  {name: 'doFileWritesFail', label: 'Fail file writes'},
  {name: 'doDatabaseWritesFail', label: 'Fail database writes'},
  {name: 'areBookmarksStale', label: 'Make bookmarks stale'},
  {name: 'hasSoftwareKeyboard', label: 'Show a software keyboard'},
  {name: 'isDesktop', label: 'Act as a Mac (at the next launch)'},
];

export const DELAY = 5000;

export function getControls() {
  return {
    ...Object.fromEntries(SWITCHES.map(({name}) => [name, false])),
    ...JSON.parse(localStorage.getItem(CONTROLS_KEY)),
  };
}

export function setControls(changes) {
  localStorage.setItem(
    CONTROLS_KEY,
    JSON.stringify({...getControls(), ...changes}),
  );
}

/** Calls `listener()` when another page of this profile changes a switch. */
export function onControlsChange(listener) {
  window.addEventListener('storage', event => {
    if (event.key === CONTROLS_KEY) {
      listener();
    }
  });
}
