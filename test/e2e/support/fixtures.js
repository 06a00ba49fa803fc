const {test: baseTest, expect} = require('@playwright/test');
const {AppPage} = require('./app_page');
const {Drive} = require('./drive');
const {startServer} = require('./server');

const test = baseTest.extend({
  drive: async ({}, provide) => {
    const drive = new Drive();
    await provide(drive);
    drive.destroy();
  },

  server: async ({drive}, provide) => {
    const server = await startServer({
      buildDirectory: process.env.E2E_BUILD_DIRECTORY,
      driveDirectory: drive.directory,
    });
    await provide(server);
    server.close();
  },

  baseURL: ({server}, provide) => provide(server.url),

  /** iCloud's copy of the key-value store: `getValues()` and `exchange(changes)`. */
  cloud: ({server}, provide) => provide(server.cloud),

  /** Fails the test if any device has an uncaught error. */
  pageErrors: [
    async ({context}, provide) => {
      const errors = [];
      context.on('weberror', webError => errors.push(webError.error()));
      await provide(errors);
      expect(errors.map(error => error.stack ?? error)).toEqual([]);
    },
    {auto: true},
  ],

  /** The launched app, on a fresh install with an empty drive. */
  app: async ({page, server, drive}, provide) => {
    const app = new AppPage(page, {url: server.url, drive});
    await app.launch();
    await provide(app);
  },

  /** Launches the app in another browser profile, on the same drive and cloud. */
  startDevice: async ({browser, server, drive, pageErrors}, provide) => {
    const contexts = [];
    await provide(async contextOptions => {
      const context = await browser.newContext(contextOptions);
      contexts.push(context);
      context.on('weberror', webError => pageErrors.push(webError.error()));
      const app = new AppPage(await context.newPage(), {
        url: server.url,
        drive,
      });
      await app.launch();
      return app;
    });
    await Promise.all(contexts.map(context => context.close()));
  },
});

module.exports = {test, expect};
