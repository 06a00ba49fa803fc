import {buffer} from 'node:stream/consumers';
import {createCloud} from '../cloud/cloud.mjs';
import {createDrive} from './drive.mjs';
import {watchDrive} from './drive_watcher.mjs';

const FILE_ERROR_CODES = ['not-found', 'no-access', 'too-large', 'conflict'];
const LOOPBACK_HOST = /^(127\.0\.0\.1|localhost)(:\d+)?$/;

/** The host check stops DNS rebinding, which makes any site same-origin. */
function isSameOrigin({headers}) {
  return (
    LOOPBACK_HOST.test(headers.host) &&
    headers['sec-fetch-site'] === 'same-origin'
  );
}

/** The result travels in a header, so that the body is free for file bytes. */
function sendResult(response, result, bytes) {
  response.writeHead(200, {
    'Cache-Control': 'no-store',
    'Content-Type': bytes ? 'application/octet-stream' : 'application/json',
    ...(bytes && {'X-Result': encodeURIComponent(JSON.stringify(result))}),
  });
  response.end(bytes ?? JSON.stringify(result));
}

/** Returns the middleware that serves the drive and the cloud under `/api/`. */
export function createRoutes(driveDirectory, cloud = createCloud()) {
  const drive = createDrive(driveDirectory);
  const methods = new Map([
    ['listEntries', () => ({entries: drive.listEntries()})],
    ['findFile', drive.findFile],
    ['readFile', drive.readFile],
    ['writeFile', drive.writeFile],
    ['createFile', drive.createFile],
    ['exchange', (_, body) => ({values: cloud.exchange(JSON.parse(body))})],
  ]);

  function streamEvents(response) {
    const sendEvent = (name, data) =>
      response.write(`event: ${name}\ndata: ${JSON.stringify(data)}\n\n`);
    response.writeHead(200, {'Content-Type': 'text/event-stream'});
    response.on(
      'close',
      watchDrive(drive, paths => sendEvent('drive', paths)),
    );
    response.on(
      'close',
      cloud.onChange(() => sendEvent('cloud', null)),
    );
    // The device may have missed writes while it was disconnected.
    sendEvent('cloud', null);
  }

  async function callMethod(method, url, request, response) {
    try {
      const parameters = JSON.parse(url.searchParams.get('parameters'));
      const {bytes, ...result} = method(parameters, await buffer(request));
      sendResult(response, result, bytes);
    } catch (error) {
      const code = FILE_ERROR_CODES.includes(error.code) ? error.code : 'io';
      sendResult(response, {error: {code, message: error.message}});
    }
  }

  return function handleRequest(request, response, next) {
    if (!request.url.startsWith('/api/')) {
      next();
      return;
    }
    const url = new URL(request.url, 'http://127.0.0.1');
    const name = url.pathname.slice('/api/'.length);
    if (!isSameOrigin(request)) {
      response.writeHead(403).end();
    } else if (name === 'events') {
      streamEvents(response);
    } else if (request.method === 'POST' && methods.has(name)) {
      callMethod(methods.get(name), url, request, response);
    } else {
      response.writeHead(404).end();
    }
  };
}
