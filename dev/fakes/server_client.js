import {createFileError} from '../file_error.mjs';

async function fetchResult(method, parameters, body) {
  const query = new URLSearchParams({parameters: JSON.stringify(parameters)});
  const response = await fetch(`/api/${method}?${query}`, {
    method: 'POST',
    // Chromium uploads a large Blob much faster than a typed array.
    body: body && new Blob([body]),
  });
  const resultHeader = response.headers.get('X-Result');
  if (resultHeader === null) {
    return response.json();
  }
  return {
    ...JSON.parse(decodeURIComponent(resultHeader)),
    bytes: new Uint8Array(await response.arrayBuffer()),
  };
}

/** Calls a method of dev/server/routes.mjs. Rejects with a file error. */
export async function callServer(method, parameters = {}, body = undefined) {
  const result = await fetchResult(method, parameters, body).catch(error => {
    throw createFileError('io', `${method} failed: ${error.message}`);
  });
  if (result.error) {
    throw createFileError(result.error.code, result.error.message);
  }
  return result;
}
