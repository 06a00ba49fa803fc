import Cloud from 'lucide-react-native/icons/cloud';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import {observer} from 'mobx-react';
import {formatCount} from '../../utils/numbers';
import {useStores} from '../context';
import {IconButton} from '../controls/icon_button';

/** By `Sync.status`. The title is also the accessibility label. */
const DESCRIPTIONS = {
  available: {
    title: 'Sync is on',
    message:
      'Your settings and your tabs from iCloud Drive sync with your other devices.',
  },
  off: {
    title: 'Sync is off',
    message:
      'Turn it on to keep your settings and your tabs from iCloud Drive the same on all your devices.',
  },
  offline: {
    title: 'Sync paused – offline',
    message: "Sync resumes when you're back online.",
  },
  'signed-out': {
    title: 'Sync paused – signed out',
    message: 'Sign in to iCloud and turn on iCloud Drive to resume.',
  },
  full: {
    title: 'Sync paused – iCloud is full',
    message:
      'iCloud has no room for more tabs and settings from Sheaf. Sync resumes when it does.',
  },
  unresponsive: {
    title: "Sync paused – iCloud isn't responding",
    message: 'Sheaf will keep trying.',
  },
};

const OK_BUTTONS = [{id: 'cancel', title: 'OK', style: 'cancel'}];
const TURN_ON_BUTTONS = [
  {id: 'cancel', title: 'Not now', style: 'cancel'},
  {id: 'enable', title: 'Turn on sync', style: 'default'},
];

function describeQueue(changeCount) {
  return changeCount === 0
    ? 'No changes are waiting.'
    : `${formatCount(changeCount, 'change is', 'changes are')} waiting.`;
}

async function explainStatus({platform, settings, sync}) {
  const {status, queuedChangeCount} = sync;
  const {title, message} = DESCRIPTIONS[status];
  const choice = await platform.dialogs.choose({
    title,
    message:
      status === 'available'
        ? message
        : `${message} ${describeQueue(queuedChangeCount)}`,
    buttons: status === 'off' ? TURN_ON_BUTTONS : OK_BUTTONS,
  });
  if (choice === 'enable') {
    settings.setValue('syncEnabled', true);
  }
}

/** The cloud, slashed while changes cannot sync. Other props go to its `IconButton`. */
export const SyncButton = observer(function SyncButton({
  isHiddenWhileSyncing,
  ...props
}) {
  const stores = useStores();
  const {status} = stores.sync;
  const isSyncing = status === 'available';
  if (isHiddenWhileSyncing && isSyncing) {
    return null;
  }
  return (
    <IconButton
      icon={isSyncing ? Cloud : CloudOff}
      label={DESCRIPTIONS[status].title}
      color="secondaryText"
      onPress={() => explainStatus(stores)}
      {...props}
    />
  );
});
