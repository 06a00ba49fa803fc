import {advanceTime, launchApp, launchWithFile} from '../support/stores';

/** Resolves to the arguments that the share sheet receives. */
async function shareActiveTab({commands, platform}, anchor) {
  commands.run('share', anchor);
  await advanceTime();
  const [name, bytes, receivedAnchor] = platform.calls.shareFile[0];
  return {name, bytes: Array.from(bytes), anchor: receivedAnchor};
}

test("shares under the file's name, at the anchor", async () => {
  const anchor = {x: 1, y: 2, width: 3, height: 4};
  const shared = await shareActiveTab(await launchWithFile('a'), anchor);
  expect(shared).toEqual({name: 'a.txt', bytes: [0x61], anchor});
});

test('names an untitled tab by its language', async () => {
  const app = await launchApp();
  app.workspace.addUntitledTab().update({language: 'markdown'});
  expect((await shareActiveTab(app)).name).toBe('Untitled.md');
});

test('includes a keystroke that the view has not reported', async () => {
  const app = await launchWithFile('');
  app.view.type('a');
  expect((await shareActiveTab(app)).bytes).toEqual([0x61]);
});

test("keeps the file's encoding and line ending", async () => {
  const bytes = [0xe9, 0x0d, 0x0a];
  const app = await launchWithFile(Uint8Array.from(bytes));
  expect((await shareActiveTab(app)).bytes).toEqual(bytes);
});

test('uses UTF-8 where the encoding lacks a character', async () => {
  const app = await launchWithFile(Uint8Array.of(0xe9));
  app.view.type('λ');
  expect((await shareActiveTab(app)).bytes).toEqual([0xce, 0xbb, 0xc3, 0xa9]);
});

test('shows nothing when cancelled', async () => {
  const {commands, platform, toast} = await launchWithFile('a');
  platform.shareFile = async () => false;
  commands.run('share');
  await advanceTime();
  expect(toast.current).toBeNull();
});

test('shows a toast when sharing fails', async () => {
  const {commands, platform, toast} = await launchWithFile('a');
  platform.shareFile = () => Promise.reject(new Error('disk full'));
  commands.run('share');
  await advanceTime();
  expect(toast.current.message).toBe("Couldn't share this file");
});
