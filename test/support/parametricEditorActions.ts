import { screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';

import type { ParametricModel } from '../../src/core/presets/parametricModel';
import type { Storage } from '../../src/storage/Storage';
import { fireGesture } from './canvasGestures';
import { pressEnabledButton } from './controlActions';
import { renderApp } from './renderApp';
import { createTestServices } from './renderWithProviders';

const TICK_PITCH_PT = 7;

/** Stores a parametric project named Part. Returns its id. */
export async function storeParametricProject(storage: Storage, model: ParametricModel) {
  const id = storage.writer.createUuid();
  await storage.projects.createProject(
    { id, name: 'Part', type: 'parametric' },
    storage.parametricModels.createDesignChange(id, { model, inactiveModels: [] }),
  );
  return id;
}

/** Waits for the viewer to show a model. With `sizePattern`, waits for a model of that size. */
export async function findModelSize(sizePattern = '.*'): Promise<string> {
  const viewer = await screen.findByLabelText(new RegExp(`^3D model, ${sizePattern}`));
  return viewer.props.accessibilityLabel.replace('3D model, ', '').replaceAll('\u00a0', ' ');
}

/** Launches the app with one stored project of `model`, opens it and waits for its model. */
export async function openParametricProject(model: ParametricModel) {
  const services = await createTestServices();
  const projectId = await storeParametricProject(services.storage, model);
  await renderApp(services);
  await pressEnabledButton(/^Part/);
  await findModelSize();
  return { ...services, projectId };
}

/** Drags the slider of a long range by `tickCount` ticks, in two moves. */
export async function dragSliderByTicks(tickCount: number): Promise<void> {
  const translationX = -tickCount * TICK_PITCH_PT;
  await fireGesture('ruler-pan', [
    { state: State.BEGAN, translationX: 0 },
    { state: State.ACTIVE, translationX: 0 },
    { translationX: translationX / 2 },
    { translationX },
    { state: State.END, translationX },
  ]);
}
