import type { Scenario } from '../../../dev/scenario';
import { pressButton, waitForText } from '../actions';
import type { Scene } from '../Scene';

function createLaunchScene(name: string, scenario: Partial<Scenario>, title: string): Scene {
  return {
    name,
    scenario,
    async run({ page, saveScreenshot }) {
      await waitForText(page, title);
      await saveScreenshot('message');
    },
  };
}

export const scenes: Scene[] = [
  createLaunchScene(
    'no-webassembly',
    { engine: 'no-webassembly' },
    'Tracing and export are blocked',
  ),
  createLaunchScene('newer-database', { database: 'newer' }, 'Update Photo CAD'),
  createLaunchScene('failed', { database: 'unreadable' }, 'Couldn’t open your projects'),
  createLaunchScene('storage-full', { database: 'full' }, 'Not enough storage'),
  {
    name: 'crash',
    scenario: { settings: 'crashing' },
    expectedError: /Simulated crash/,
    async run({ page, saveScreenshot }) {
      await pressButton(page, 'Settings');
      await waitForText(page, 'Something went wrong');
      await saveScreenshot('message');
    },
  },
];
