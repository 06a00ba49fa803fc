const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const PROJECT_DIRECTORY = path.join(__dirname, '../../..');

/** Builds the preview into `outputDirectory`, with the page of the platform tests. */
async function buildPreview(outputDirectory) {
  const {build} = await import('vite');
  await build({
    configFile: path.join(PROJECT_DIRECTORY, 'dev/vite.config.mjs'),
    root: PROJECT_DIRECTORY,
    logLevel: 'error',
    build: {
      outDir: outputDirectory,
      emptyOutDir: true,
      rolldownOptions: {input: [path.join(__dirname, 'platform_page.html')]},
    },
  });
}

/** Builds once for the run, and returns the teardown. */
module.exports = async function setUpRun() {
  const outputDirectory = fs.mkdtempSync(
    path.join(os.tmpdir(), 'sheaf-build-'),
  );
  const removeBuild = () =>
    fs.rmSync(outputDirectory, {recursive: true, force: true});
  try {
    await buildPreview(outputDirectory);
  } catch (error) {
    removeBuild();
    throw error;
  }
  process.env.E2E_BUILD_DIRECTORY = outputDirectory;
  return removeBuild;
};
