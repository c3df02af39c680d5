import canvasKitWasm from 'canvaskit-wasm/bin/full/canvaskit.wasm';
import sqlJsWasm from 'sql.js/dist/sql-wasm-browser.wasm';

// Metro's web build gives an asset's URL. The shared `*.wasm` declaration describes the engine's
// bundler, which gives bytes.
export const CANVASKIT_WASM_URL = String(canvasKitWasm);
export const SQL_JS_WASM_URL = String(sqlJsWasm);
