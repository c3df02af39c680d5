const path = require('node:path');

const { createMetroConfig } = require('../scripts/createMetroConfig');
const { serveModelFile } = require('./serveModelFile');

const config = createMetroConfig(__dirname);
config.watchFolders = [path.dirname(__dirname)];
config.server.enhanceMiddleware = (middleware) => (request, response, next) =>
  serveModelFile(request, response, () => middleware(request, response, next));

module.exports = config;
