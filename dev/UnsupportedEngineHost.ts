import { useEffect } from 'react';

import { PAGE_UNSUPPORTED_MESSAGE } from '../src/engine/protocol/channel';
import type { EngineHostProps } from '../src/platform/engine-host/EngineHost';

/** Answers as the engine page does in a WebView without WebAssembly. */
export function UnsupportedEngineHost({ onMessage }: EngineHostProps): null {
  useEffect(() => onMessage(PAGE_UNSUPPORTED_MESSAGE), [onMessage]);
  return null;
}
