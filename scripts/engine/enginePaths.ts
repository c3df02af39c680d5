// Relative to the repository root, from which npm runs every script.

export const ENGINE_ASSET_DIRECTORY = 'assets/engine';
export const ENGINE_PAGE_PATH = `${ENGINE_ASSET_DIRECTORY}/engine.html`;

/** The Worker script that the page inlines, kept as a file so that tests can run it under Node. */
export const ENGINE_WORKER_PATH = 'build/engine-worker.js';
