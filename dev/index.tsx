import './browser/disableReactPerformanceTracks';
import '@expo/metro-runtime';

import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import { registerRootComponent } from 'expo';

import { CANVASKIT_WASM_URL } from './browser/wasmUrls';
import { isWideWindow, PhoneFrame } from './frame/PhoneFrame';

async function startApp(): Promise<void> {
  // Skia's modules read the CanvasKit global while they load, so the app is imported afterwards.
  await LoadSkiaWeb({ locateFile: () => CANVASKIT_WASM_URL });
  const { createPreviewApp } = await import('./createPreviewApp');
  registerRootComponent(await createPreviewApp());
}

if (isWideWindow()) {
  registerRootComponent(PhoneFrame);
} else {
  void startApp();
}
