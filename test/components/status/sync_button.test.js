import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {StoresContext} from '../../../src/components/context';
import {SyncButton} from '../../../src/components/status/sync_button';
import {ThemeProvider} from '../../../src/components/theme_provider';
import {Account, waitForExchange} from '../../stores/sync/devices';

let device;

beforeEach(async () => {
  device = await new Account().addDevice();
});

function renderButton(props) {
  render(
    <StoresContext value={device.app}>
      <ThemeProvider>
        <SyncButton {...props} />
      </ThemeProvider>
    </StoresContext>,
  );
}

/** Resolves to the dialog that the button shows. */
async function pressButton() {
  fireEvent.press(screen.getByRole('button'));
  await act(waitForExchange);
  return device.app.platform.dialogs.requests[0];
}

test.each([
  [{}, 'Sync is on'],
  [{isOffline: true}, 'Sync paused – offline'],
  [{isSignedOut: true}, 'Sync paused – signed out'],
  [{isQuotaExceeded: true}, 'Sync paused – iCloud is full'],
])('labels the conditions %j as %j', async (conditions, name) => {
  await device.changeConditions(conditions);
  await device.setSetting('theme', 'dark');
  renderButton();
  expect(screen.getByRole('button', {name})).toBeOnTheScreen();
});

test('is absent while sync runs, with isHiddenWhileSyncing', () => {
  renderButton({isHiddenWhileSyncing: true});
  expect(screen.queryByRole('button')).toBeNull();
});

test('appears when sync stops, with isHiddenWhileSyncing', async () => {
  renderButton({isHiddenWhileSyncing: true});
  await act(() => device.changeConditions({isOffline: true}));
  expect(screen.getByRole('button')).toBeOnTheScreen();
});

test('says how many changes wait', async () => {
  await device.changeConditions({isOffline: true});
  await device.setSetting('theme', 'dark');
  await device.setSetting('fontSize', 20);
  renderButton();
  expect((await pressButton()).message).toContain('2 changes are waiting.');
});

test.each([
  ['enable', true],
  ['cancel', false],
])('on the answer %s sets syncEnabled to %s', async (answer, expected) => {
  await device.setSetting('syncEnabled', false);
  device.app.platform.dialogs.answers.push(answer);
  renderButton();
  await pressButton();
  expect(device.app.settings.values.syncEnabled).toBe(expected);
});
