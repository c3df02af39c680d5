import { PLATE_DOCUMENT } from '../../../../test/support/storedVectorProject';
import type { CutPreview, CutPreviewRequest } from '../../../engine/protocol/vectorApi';
import { createCutPreviewer } from './createCutPreviewer';

const { paths } = PLATE_DOCUMENT;
const [OUTLINE, HOLE] = paths;
const EMPTY_PREVIEW: CutPreview = { collapsedPathIds: [], crossings: [], paths: null };

async function createLoadedPreviewer() {
  const updateCutPreview = jest.fn<Promise<CutPreview | null>, [CutPreviewRequest]>();
  updateCutPreview.mockResolvedValue(EMPTY_PREVIEW);
  const previewCut = createCutPreviewer(updateCutPreview, 'editor');
  await previewCut({ paths, kerfMm: 0 }, false);
  return { previewCut, updateCutPreview, getRequest: () => updateCutPreview.mock.lastCall?.[0] };
}

test('a change of kerf sends no path', async () => {
  const { previewCut, getRequest } = await createLoadedPreviewer();

  await previewCut({ paths, kerfMm: 0.2 }, true);

  expect(getRequest()).toMatchObject({ changedPaths: [], settings: { kerfMm: 0.2 } });
});

test('a toggle sends one path', async () => {
  const { previewCut, getRequest } = await createLoadedPreviewer();
  const disabledHole = { ...HOLE, enabled: false };

  await previewCut({ paths: [OUTLINE, disabledHole], kerfMm: 0 }, false);

  expect(getRequest()?.changedPaths).toEqual([disabledHole]);
});

test('a deletion sends the id of the path', async () => {
  const { previewCut, getRequest } = await createLoadedPreviewer();

  await previewCut({ paths: [OUTLINE], kerfMm: 0 }, false);

  expect(getRequest()?.removedPathIds).toEqual([HOLE.id]);
});

test('every path is sent again when the engine has restarted', async () => {
  const { previewCut, updateCutPreview, getRequest } = await createLoadedPreviewer();
  updateCutPreview.mockResolvedValueOnce(null);

  await previewCut({ paths, kerfMm: 0.2 }, true);

  expect(getRequest()).toMatchObject({ baseRevision: null, changedPaths: paths });
});
