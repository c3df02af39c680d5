import { pressButton, waitForText } from '../actions';
import type { Scene } from '../Scene';

export const scenes: Scene[] = [
  {
    name: 'camera',
    async run({ page, saveScreenshot }) {
      await saveScreenshot('level');
    },
  },
];
