import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';

import enginePage from '../../../assets/engine/engine.html';
import { loadAssetFile } from '../files/fileOperations';
import type { EngineHostProps } from './EngineHost';

/** The page's origin; nothing is fetched from it. A `file://` origin breaks Workers in WebKit. */
const BASE_URL = 'https://localhost/';
const ALLOWED_URLS = [BASE_URL, 'about:blank'];
/** The WebView opens a URL outside this list in the browser, instead of asking whether to load it. */
const ALL_ORIGINS = ['*'];

export function WebViewEngineHost({
  onConnect,
  onMessage,
  onTerminate,
}: EngineHostProps): ReactElement | null {
  const webViewRef = useRef<WebView>(null);
  const [html, setHtml] = useState<string | null>(null);

  const reportLoadFailure = useEffectEvent((error: unknown) => {
    console.warn('Could not read the engine page', error);
    onTerminate();
  });

  useEffect(() => {
    loadAssetFile(enginePage)
      .then((file) => file.text())
      .then(setHtml, (error: unknown) => reportLoadFailure(error));
  }, []);

  if (html === null) {
    return null;
  }
  // The view is 1 × 1 and displayed, because the systems suspend a WebView that is not.
  return (
    <View
      style={styles.container}
      accessibilityElementsHidden
      importantForAccessibility="no-hide-descendants"
    >
      <WebView
        ref={webViewRef}
        source={{ html, baseUrl: BASE_URL }}
        originWhitelist={ALL_ORIGINS}
        onShouldStartLoadWithRequest={({ url }) => ALLOWED_URLS.includes(url)}
        onLoad={() => onConnect((message) => webViewRef.current?.postMessage(message))}
        onMessage={(event) => onMessage(event.nativeEvent.data)}
        onError={() => onTerminate()}
        onContentProcessDidTerminate={() => onTerminate()}
        onRenderProcessGone={() => onTerminate()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', width: 1, height: 1, opacity: 0, pointerEvents: 'none' },
});
