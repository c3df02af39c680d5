import { PDFDocument } from '@cantoo/pdf-lib';
import { afterEach, describe, expect, test, vi } from 'vitest';

import { embedFont } from './embedFont';
import { embedTitle } from './embedTitle';

async function drawTitle(title: string) {
  const pdf = await PDFDocument.create();
  const pen = { drawText: vi.fn(), drawTextPicture: vi.fn() };
  (await embedTitle(pdf, await embedFont(pdf), title))(pen, { x: 200, y: 15 });
  return { text: pen.drawText.mock.lastCall?.[0], picture: pen.drawTextPicture.mock.lastCall };
}

/** Node has no canvas. In this one, each UTF-16 unit is 3 mm wide. */
function stubCanvas() {
  const fillText = vi.fn();
  class FakeCanvas {
    constructor(
      readonly width: number,
      readonly height: number,
    ) {}

    getContext() {
      const { width, height } = this;
      return {
        canvas: this,
        fillText,
        fillRect: vi.fn(),
        measureText: (text: string) => ({ width: 72 * text.length }),
        getImageData: () => ({ width, height, data: new Uint8ClampedArray(4 * width * height) }),
      };
    }
  }
  vi.stubGlobal('OffscreenCanvas', FakeCanvas);
  return fillText;
}

afterEach(() => vi.unstubAllGlobals());

test.each(['Кронштейн №2', 'Işık şalteri Ğİ', 'Träger', 'Βάση', 'Giá đỡ'])(
  '"%s" is printed as text',
  async (title) => {
    stubCanvas();

    expect(await drawTitle(title)).toEqual({ text: title, picture: undefined });
  },
);

test('a long name is cut with an ellipsis', async () => {
  expect((await drawTitle('W'.repeat(80))).text).toMatch(/^W{20,35}…$/);
});

describe('a name that the font lacks', () => {
  test.each(['حامل المضخة', 'ブラケット', 'Plate 🔧'])(
    '"%s" is drawn on the canvas',
    async (title) => {
      const fillText = stubCanvas();

      await drawTitle(title);

      expect(fillText.mock.lastCall[0]).toBe(`\u2068${title}\u2069`);
    },
  );

  test('is cut between emoji, never inside one', async () => {
    const fillText = stubCanvas();

    await drawTitle('👩‍🔧'.repeat(16));

    expect(fillText.mock.lastCall[0]).toBe(`\u2068${'👩‍🔧'.repeat(5)}…\u2069`);
  });

  test('stays whole in the text that its picture carries', async () => {
    stubCanvas();

    const { picture } = await drawTitle('歯'.repeat(80));

    expect(picture[2]).toBe('歯'.repeat(80));
  });

  test('keeps its other characters when there is no canvas', async () => {
    expect((await drawTitle('M8 حامل المضخة v2')).text).toBe('M8 … v2');
  });
});
