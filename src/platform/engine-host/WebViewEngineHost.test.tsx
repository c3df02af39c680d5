import { render, screen, waitFor } from '@testing-library/react-native';

import { loadAssetFile } from '../files/fileOperations';
import { WebViewEngineHost } from './WebViewEngineHost';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('../files/fileOperations');

function renderHost() {
  const callbacks = { onConnect: jest.fn(), onMessage: jest.fn(), onTerminate: jest.fn() };
  render(<WebViewEngineHost {...callbacks} />);
  return callbacks;
}

function findWebViewProps() {
  return waitFor(() => screen.UNSAFE_getByType('WebView').props);
}

beforeEach(() => {
  jest.mocked(loadAssetFile).mockResolvedValue({ text: async () => '<!doctype html>' });
});

test.each([
  ['https://localhost/', true],
  ['https://localhost/other', false],
  ['https://example.com/', false],
])('navigation to %s is allowed: %s', async (url, isAllowed) => {
  renderHost();

  const { onShouldStartLoadWithRequest } = await findWebViewProps();

  expect(onShouldStartLoadWithRequest({ url })).toBe(isAllowed);
});

test.each(['onError', 'onContentProcessDidTerminate', 'onRenderProcessGone'])(
  '%s terminates the host',
  async (eventName) => {
    const { onTerminate } = renderHost();

    (await findWebViewProps())[eventName]({ nativeEvent: {} });

    expect(onTerminate).toHaveBeenCalledTimes(1);
  },
);

test('an unreadable page terminates the host', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  jest.mocked(loadAssetFile).mockRejectedValue(new Error('ENOSPC'));

  const { onTerminate } = renderHost();

  await waitFor(() => expect(onTerminate).toHaveBeenCalledTimes(1));
});
