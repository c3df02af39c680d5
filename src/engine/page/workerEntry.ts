import { createEngineHandlers } from '../handlers';
import { startBlobWorker } from '../modules/startWorker';
import { serveEngine } from './serveEngine';

const receiveFrame = serveEngine(
  createEngineHandlers(),
  (frame) => self.postMessage(frame),
  startBlobWorker,
);

self.onmessage = ({ data }: MessageEvent<string>) => receiveFrame(data);
