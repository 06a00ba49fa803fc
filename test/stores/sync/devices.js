import {createCloud} from '../../../dev/cloud/cloud.mjs';
import {getTabKey, serializeRef} from '../../../src/stores/sync/cloud_records';
import {MemoryDatabase} from '../../fakes/memory_database';
import {MemoryFiles} from '../../fakes/memory_files';
import {advanceTime, launchApp} from '../../support/stores';

/** Long enough for a change to reach the cloud and come back from every device. */
const EXCHANGE_DURATION_MS = 100;

export function waitForExchange() {
  return advanceTime(EXCHANGE_DURATION_MS);
}

export function createRef(fields) {
  return {
    tabId: 'tab',
    cloudPath: 'container/a.txt',
    order: 0,
    cursor: 0,
    isClosed: false,
    deviceId: 'device',
    updatedAt: 1,
    ...fields,
  };
}

/** Returns `service` as a process sees it. After its end, no call or event gets through. */
function bindToProcess(service, appProcess) {
  const bindListener = value =>
    typeof value === 'function'
      ? event => appProcess.isRunning && value(event)
      : value;
  const bindMethod =
    name =>
    (...parameters) =>
      appProcess.isRunning
        ? service[name](...parameters.map(bindListener))
        : new Promise(() => {});
  return new Proxy(service, {
    get: (_, name) =>
      typeof service[name] === 'function' ? bindMethod(name) : service[name],
  });
}

/** One device. `app` is its running app, which can end while the others go on. */
class Device {
  database = new MemoryDatabase();
  appProcess = {isRunning: false};

  constructor(cloud, contents, initialConditions) {
    this.files = new MemoryFiles(contents);
    Object.assign(this, cloud.connectDevice({initialConditions}));
  }

  /** Ends the running app without warning, and starts it again. */
  async launch() {
    this.terminate();
    this.appProcess = {isRunning: true};
    this.app = await launchApp({
      database: bindToProcess(this.database, this.appProcess),
      files: bindToProcess(this.files, this.appProcess),
      cloudStore: bindToProcess(this.cloudStore, this.appProcess),
    });
    await waitForExchange();
  }

  terminate() {
    this.appProcess.isRunning = false;
  }

  async setLifecycleState(state) {
    this.app.platform.lifecycle.emit(state);
    await waitForExchange();
  }

  /** Leaves the app as a user does, and starts it again. */
  async relaunch() {
    await this.setLifecycleState('background');
    await this.launch();
  }

  async changeConditions(conditions) {
    this.setConditions(conditions);
    await waitForExchange();
  }

  async setSetting(name, value) {
    this.app.settings.setValue(name, value);
    await waitForExchange();
  }

  /** Opens `path`, and creates it first if needed. A bare name is in the container. */
  async openFile(path) {
    const {files} = this;
    const fullPath = path.includes('/') ? path : `iCloud Drive/Sheaf/${path}`;
    if (!files.contents.has(fullPath)) {
      files.putFile(fullPath, 'hello world');
    }
    const tab = await this.app.opener.openFile(files.describeFile(fullPath));
    await waitForExchange();
    return tab;
  }

  async activateTab(name) {
    this.app.workspace.activateTab(this.getTab(name));
    await waitForExchange();
  }

  async moveTab(name, index) {
    this.app.workspace.moveTab(this.getTab(name), index);
    await waitForExchange();
  }

  async closeTab(name) {
    await this.app.closer.closeTab(this.getTab(name));
    await waitForExchange();
  }

  getTab(name) {
    return this.app.workspace.tabs.find(tab => tab.displayName === name);
  }

  getTabNames() {
    return this.app.workspace.tabs.map(tab => tab.displayName);
  }
}

/** One iCloud account: the key-value store, iCloud Drive and their devices. */
export class Account {
  cloud = createCloud();
  contents = new Map();
  uploadCount = 0;

  constructor() {
    this.cloud.onChange(() => this.uploadCount++);
  }

  /** `contents` gives the device a copy of iCloud Drive that differs from the others'. */
  async addDevice({contents = this.contents, ...conditions} = {}) {
    const device = new Device(this.cloud, contents, conditions);
    await device.launch();
    return device;
  }

  getRecord(key) {
    return JSON.parse(this.cloud.getValues()[key] ?? 'null');
  }

  getRef(cloudPath) {
    return this.getRecord(getTabKey(cloudPath));
  }

  /** Writes to the store as a further device would. */
  async uploadValues(values) {
    this.cloud.exchange(values);
    await waitForExchange();
  }

  uploadRef(fields) {
    const ref = createRef(fields);
    return this.uploadValues({[getTabKey(ref.cloudPath)]: serializeRef(ref)});
  }
}

export async function launchTwoDevices() {
  const account = new Account();
  const first = await account.addDevice();
  const second = await account.addDevice();
  return {account, first, second};
}
