import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { changeAppState } from '../../../test/support/changeAppState';
import { pressEnabledButton } from '../../../test/support/controlActions';
import type { TestPlatform } from '../../../test/support/createTestPlatform';
import { readPhoto } from '../../../test/support/readPhoto';
import { createTestServices, renderWithProviders } from '../../../test/support/renderWithProviders';
import { PhotoSizeError } from '../../platform/photos/PhotoSizeError';
import { CaptureScreen } from './CaptureScreen';

const PHOTO = readPhoto('test/fixtures/photo-formats/baseline.jpg');
const HEIC_PHOTO = readPhoto('test/fixtures/photo-formats/tagged.heic');

async function renderCapture(preparePlatform?: (platform: TestPlatform) => void) {
  const services = await createTestServices();
  services.platform.camera.capturePhoto.mockResolvedValue(PHOTO);
  preparePlatform?.(services.platform);
  const props = { onClose: jest.fn(), onImported: jest.fn() };
  await renderWithProviders(<CaptureScreen {...props} isFocused />, services);

  async function waitForImport(): Promise<string> {
    await waitFor(() => expect(props.onImported).toHaveBeenCalled());
    await screen.findByRole('button', { name: 'Gallery' });
    return props.onImported.mock.lastCall[0];
  }

  return { ...services, props, waitForImport };
}

describe('camera', () => {
  test('starts after the user grants the prompt', async () => {
    await renderCapture(({ camera }) => (camera.permission = 'requestable'));

    expect(screen.getByTestId('camera-preview')).toBeOnTheScreen();
  });

  test('offers the prompt again after the user dismissed it', async () => {
    await renderCapture(({ camera }) => {
      camera.permission = 'requestable';
      camera.promptAnswer = 'requestable';
    });

    expect(screen.getByRole('button', { name: 'Use the camera' })).toBeOnTheScreen();
  });

  test('starts when the app returns from the settings with the permission', async () => {
    const { platform } = await renderCapture(({ camera }) => (camera.permission = 'denied'));

    platform.camera.permission = 'granted';
    await changeAppState('active');

    expect(screen.getByTestId('camera-preview')).toBeOnTheScreen();
  });

  test('stops in the background', async () => {
    await renderCapture();

    await changeAppState('background');

    expect(screen.queryByTestId('camera-preview')).toBeNull();
  });

  test('runs again when the app returns to the foreground', async () => {
    await renderCapture();
    await changeAppState('background');

    await changeAppState('active');

    expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
  });

  test('offers the settings when the permission was withdrawn in the background', async () => {
    const { platform } = await renderCapture();
    await changeAppState('background');

    platform.camera.permission = 'denied';
    await changeAppState('active');

    expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
    expect(screen.queryByTestId('camera-preview')).toBeNull();
  });

  test('stops while another screen has the focus', async () => {
    const { props } = await renderCapture();

    screen.rerender(<CaptureScreen {...props} isFocused={false} />);

    expect(screen.queryByTestId('camera-preview')).toBeNull();
  });

  test('restarts after a failure when the user tries again', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
    const { platform } = await renderCapture(
      ({ camera }) => (camera.startError = new Error('busy')),
    );

    platform.camera.startError = null;
    await pressEnabledButton('Try again');

    expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
  });

  test('turns the torch on', async () => {
    const { platform } = await renderCapture();

    await pressEnabledButton('Torch');

    expect(platform.camera.isTorchOn).toBe(true);
  });
});

describe('level guide', () => {
  test('shows the badge only when the phone is level', async () => {
    const { platform } = await renderCapture();

    act(() => platform.emitTilt({ rollDeg: 3, pitchDeg: 0 }));
    expect(screen.queryByText('Level')).toBeNull();

    act(() => platform.emitTilt({ rollDeg: 0, pitchDeg: 0 }));
    expect(screen.getByText('Level')).toBeOnTheScreen();
  });

  test('asks for a flat phone while it is tilted', async () => {
    const { platform } = await renderCapture();

    act(() => platform.emitTilt({ rollDeg: 3, pitchDeg: 0 }));

    expect(screen.getByText('Hold flat')).toBeOnTheScreen();
  });

  test('plays one haptic while the phone stays level', async () => {
    const { platform } = await renderCapture();

    act(() => [0, 1, 0.5].forEach((rollDeg) => platform.emitTilt({ rollDeg, pitchDeg: 0 })));

    expect(platform.haptics.playFeedback.mock.calls).toEqual([['lightImpact']]);
  });
});

describe('import', () => {
  test('stores the focal length that the camera reported', async () => {
    const { storage, waitForImport } = await renderCapture(({ camera }) =>
      camera.capturePhoto.mockResolvedValue({ ...PHOTO, focalLength35Mm: 24 }),
    );

    await pressEnabledButton('Take photo');

    const { photo } = await storage.sourceImages.getSourceImage(await waitForImport(), 'single');
    expect(photo.focalLength35Mm).toBe(24);
  });

  test('gives a new project the first unused name', async () => {
    const { storage, waitForImport } = await renderCapture();
    await storage.projects.createProject({ id: 'first', name: 'Part 1', type: 'vector' });

    await pressEnabledButton('Take photo');

    expect((await storage.projects.getProject(await waitForImport())).name).toBe('Part 2');
  });

  test('converts a HEIC photo and keeps its focal length', async () => {
    const { storage, waitForImport } = await renderCapture((platform) => {
      platform.photoLibrary.pickPhoto.mockResolvedValue(HEIC_PHOTO);
      platform.convertPhoto.mockResolvedValue(PHOTO.data);
    });

    await pressEnabledButton('Gallery');

    const { photo } = await storage.sourceImages.getSourceImage(await waitForImport(), 'single');
    expect(photo.focalLength35Mm).toBeGreaterThan(0);
  });

  test('names CMYK when the converter returns such a photo unchanged', async () => {
    const cmykPhoto = readPhoto('test/fixtures/photo-formats/cmyk.jpg');
    await renderCapture((platform) => {
      platform.photoLibrary.pickPhoto.mockResolvedValue(cmykPhoto);
      platform.convertPhoto.mockResolvedValue(cmykPhoto.data);
    });

    await pressEnabledButton('Gallery');

    expect(await screen.findByText('This photo uses print colours (CMYK)')).toBeOnTheScreen();
  });

  test('names HEIC when the converter rejects such a photo', async () => {
    await renderCapture((platform) => {
      platform.photoLibrary.pickPhoto.mockResolvedValue(HEIC_PHOTO);
      platform.convertPhoto.mockRejectedValue(new Error('decode failed'));
    });

    await pressEnabledButton('Gallery');

    expect(await screen.findByText('This HEIC photo couldn’t be converted')).toBeOnTheScreen();
  });

  test.each([
    ['This file is empty', ''],
    ['This image is an animation', readPhoto('test/fixtures/photo-formats/animated.webp').data],
    ['This file type isn’t supported', readPhoto('package.json').data],
    [
      'This photo is incomplete',
      readPhoto('test/fixtures/photos/two-cards.jpg').data.slice(0, 8000),
    ],
  ])('shows "%s" and stores nothing', async (expectedTitle, data) => {
    const { storage } = await renderCapture(({ photoLibrary }) =>
      photoLibrary.pickPhoto.mockResolvedValue({ data, focalLength35Mm: null }),
    );

    await pressEnabledButton('Gallery');

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
    expect(await storage.projects.listProjects()).toEqual([]);
  });

  test('explains a file that the picker cannot read', async () => {
    await renderCapture(({ photoLibrary }) =>
      photoLibrary.pickPhoto.mockRejectedValue(new Error('EIO')),
    );

    await pressEnabledButton('Gallery');

    expect(await screen.findByText('This photo can’t be opened')).toBeOnTheScreen();
  });

  test('states the limits when the picker refuses a photo as too large', async () => {
    const error = new PhotoSizeError('tooLarge', { byteCount: 1, width: 20_000, height: 20_000 });
    await renderCapture(({ photoLibrary }) => photoLibrary.pickPhoto.mockRejectedValue(error));

    await pressEnabledButton('Gallery');

    expect(await screen.findByText(/^The limit is 210 megapixels and 100 MB/)).toBeOnTheScreen();
  });

  test('shows the progress while the phone reduces a picked photo', async () => {
    await renderCapture(({ photoLibrary }) =>
      photoLibrary.pickPhoto.mockImplementation((onPicked) => new Promise(() => onPicked())),
    );

    await pressEnabledButton('Gallery');

    expect(await screen.findByText('Preparing the photo')).toBeOnTheScreen();
  });

  test('shows no error after a cancelled picker', async () => {
    await renderCapture(({ photoLibrary }) => photoLibrary.pickPhoto.mockResolvedValue(null));

    await pressEnabledButton('Gallery');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('keeps the photo after a full disk, and saves it on the next try', async () => {
    const { platform, waitForImport } = await renderCapture(({ setDiskFull }) => setDiskFull(true));
    await pressEnabledButton('Take photo');
    await screen.findByText('Not enough storage');

    platform.setDiskFull(false);
    await pressEnabledButton('Try again');
    await waitForImport();

    expect(platform.camera.capturePhoto).toHaveBeenCalledTimes(1);
  });

  test('takes one photo when the shutter is pressed twice', async () => {
    const { platform, waitForImport } = await renderCapture();
    const shutter = screen.getByRole('button', { name: 'Take photo' });

    await act(async () => [shutter, shutter].forEach((button) => fireEvent.press(button)));
    await waitForImport();

    expect(platform.camera.capturePhoto).toHaveBeenCalledTimes(1);
  });
});
