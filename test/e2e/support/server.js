const {once} = require('node:events');
const fs = require('node:fs/promises');
const http = require('node:http');
const path = require('node:path');

const PAGES = {
  '/': 'dev/index.html',
  '/controls': 'dev/controls.html',
  '/platform': 'test/e2e/support/platform_page.html',
};

const CONTENT_TYPES = {
  '.html': 'text/html',
  '.js': 'text/javascript',
  '.css': 'text/css',
};

async function sendBuildFile(buildDirectory, request, response) {
  const {pathname} = new URL(request.url, 'http://127.0.0.1');
  const filePath = path.join(buildDirectory, PAGES[pathname] ?? pathname);
  const content = await fs.readFile(filePath).catch(() => null);
  response.writeHead(content ? 200 : 404, {
    'Content-Type':
      CONTENT_TYPES[path.extname(filePath)] ?? 'application/octet-stream',
  });
  response.end(content);
}

/** Serves a build and the preview's routes on a free port, with a new cloud. */
async function startServer({buildDirectory, driveDirectory}) {
  const {createCloud} = await import('../../../dev/cloud/cloud.mjs');
  const {createRoutes} = await import('../../../dev/server/routes.mjs');
  const cloud = createCloud();
  const handleRequest = createRoutes(driveDirectory, cloud);
  const server = http.createServer((request, response) =>
    handleRequest(request, response, () =>
      sendBuildFile(buildDirectory, request, response),
    ),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    cloud,
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}

module.exports = {startServer};
