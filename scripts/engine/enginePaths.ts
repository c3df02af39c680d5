// Relative to the repository root, from which npm runs every script.

export const ENGINE_ASSET_DIRECTORY = 'assets/engine';
export const ENGINE_PAGE_PATH = `${ENGINE_ASSET_DIRECTORY}/engine.html`;

/** The Worker script that the page inlines, kept as a file so that tests can run it under Node. */
export const ENGINE_WORKER_PATH = 'build/engine-worker.js';

/** One JSON list of source paths for each of the engine's bundles. */
export const ENGINE_INPUTS_DIRECTORY = 'build/engine-inputs';

/** Both phone bundles with their source maps, as `npm run check:bundles` exports them. */
export const PHONE_EXPORT_DIRECTORY = 'build/phone-export';
