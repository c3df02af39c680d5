/** Runs in a browser: hosts the engine page in an iframe and posts the scenario's outcome to the server. */
import { EngineClient } from '../../../src/engine/client/EngineClient';
import { MODEL_PATH, runEngineScenario } from './runEngineScenario';

async function fetchText(url: string): Promise<string> {
  return (await fetch(url)).text();
}

async function runInIframe(): Promise<object> {
  const engine = new EngineClient(
    {
      readFile: (path) => fetchText(path === MODEL_PATH ? '/model' : '/photo'),
      readFileRange: () => Promise.reject(new Error('The scenario stores no mesh file')),
      readAsset: (name, offset, byteCount) =>
        fetchText(`/asset?name=${name}&offset=${offset}&byteCount=${byteCount}`),
    },
    () => {},
  );
  const iframe = document.createElement('iframe');
  iframe.src = '/engine.html';
  iframe.onload = () => engine.openConnection((frame) => iframe.contentWindow?.postMessage(frame));
  window.onmessage = ({ data }) => engine.receiveMessage(data);
  document.body.append(iframe);
  return runEngineScenario(engine, await fetchText('/photo'), (await fetchText('/model')) !== '');
}

void runInIframe()
  .catch((error: unknown) => ({ error: String(error) }))
  .then((outcome) => fetch('/outcome', { method: 'POST', body: JSON.stringify(outcome) }));
