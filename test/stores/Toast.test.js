import {advanceTime, launchApp} from '../support/stores';

const TIMEOUT_MS = 10000;

function createFailure(subject) {
  return {message: `${subject} failed`, isPersistent: true, subject};
}

test('dismisses a toast after a timeout', async () => {
  const {toast} = await launchApp();
  toast.show({message: 'Copied'});
  await advanceTime(TIMEOUT_MS);
  expect(toast.current).toBeNull();
});

test('shows a later toast in front of a persistent one', async () => {
  const {toast} = await launchApp();
  toast.show(createFailure('a'));
  toast.show({message: 'Copied'});
  expect(toast.current.message).toBe('Copied');
});

test('returns to a persistent toast after a later one times out', async () => {
  const {toast} = await launchApp();
  toast.show(createFailure('a'));
  toast.show({message: 'Copied'});
  await advanceTime(TIMEOUT_MS);
  expect(toast.current?.message).toBe('a failed');
});

test("returns to another subject's persistent toast after a dismissal", async () => {
  const {toast} = await launchApp();
  toast.show(createFailure('a'));
  toast.show(createFailure('b'));
  toast.dismiss();
  expect(toast.current?.message).toBe('a failed');
});

test('holds one persistent toast per subject', async () => {
  const {toast} = await launchApp();
  toast.show(createFailure('a'));
  toast.show(createFailure('a'));
  toast.dismiss();
  expect(toast.current).toBeNull();
});

test("dismisses a subject's persistent toast behind a later one", async () => {
  const {toast} = await launchApp();
  toast.show(createFailure('a'));
  toast.show({message: 'Copied'});
  toast.dismissSubject('a');
  await advanceTime(TIMEOUT_MS);
  expect(toast.current).toBeNull();
});
