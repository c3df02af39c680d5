import { beforeAll, describe, expect, test, vi } from 'vitest';

import { observeWasmMemory } from '../../../test/support/observeWasmMemory';
import { buildModelBodies, createModel, PRESET_IDS } from '../../core/presets/parametricModel';
import { evaluateBodies } from './evaluateCsg';
import { runWithHandles } from './handleScope';
import { loadManifold } from './manifoldModule';
import { EXPORT_TESSELLATION } from './tessellation';

test('a tracked handle is deleted when the action throws', () => {
  const handle = { delete: vi.fn() };
  const runFailingAction = (): void =>
    runWithHandles((trackHandle) => {
      trackHandle(handle);
      throw new Error('evaluation failed');
    });

  expect(runFailingAction).toThrow('evaluation failed');
  expect(handle.delete).toHaveBeenCalledOnce();
});

describe('Manifold memory', () => {
  let memory: WebAssembly.Memory;

  beforeAll(async () => {
    memory = await observeWasmMemory(loadManifold);
  });

  test('stays at its initial size through 500 rebuilds', async () => {
    const initialByteCount = memory.buffer.byteLength;

    for (let index = 0; index < 500; index++) {
      const model = createModel(PRESET_IDS[index % PRESET_IDS.length], { heightMm: 30 + index });
      await evaluateBodies(buildModelBodies(model), {
        ...EXPORT_TESSELLATION,
        tolerance: Infinity,
        minCircleSegmentCount: 24,
      });
    }

    expect(memory.buffer.byteLength).toBe(initialByteCount);
  });
});
