const { readFile } = require('node:fs/promises');

const manifest = require('../src/features/model-files/manifest.json');

async function readLocalFile(filePath, rangeHeader) {
  const bytes = await readFile(filePath);
  const range = /^bytes=(\d+)-(\d+)$/.exec(rangeHeader ?? '');
  return range
    ? { status: 206, body: bytes.subarray(Number(range[1]), Number(range[2]) + 1) }
    : { status: 200, body: bytes };
}

async function fetchRemoteFile(url, rangeHeader) {
  const response = await fetch(url, { headers: rangeHeader ? { Range: rangeHeader } : {} });
  return { status: response.status, body: Buffer.from(await response.arrayBuffer()) };
}

/**
 * Metro middleware for `/model-file?url=URL`, where URL is in the manifest. It serves the file at
 * the environment variable MODEL_FILE_PATH when that is set, and otherwise forwards the request.
 */
async function serveModelFile(request, response, next) {
  const { pathname, searchParams } = new URL(request.url, 'http://localhost');
  const model = manifest.find(({ url }) => url === searchParams.get('url'));
  if (pathname !== '/model-file' || !model) {
    return next();
  }
  const { MODEL_FILE_PATH } = process.env;
  try {
    const { status, body } = await (MODEL_FILE_PATH
      ? readLocalFile(MODEL_FILE_PATH, request.headers.range)
      : fetchRemoteFile(model.url, request.headers.range));
    response.writeHead(status, { 'Cache-Control': 'no-store' }).end(body);
  } catch (error) {
    console.warn(`Could not serve the model file ${model.id}`, error);
    response.writeHead(502).end();
  }
}

module.exports = { serveModelFile };
