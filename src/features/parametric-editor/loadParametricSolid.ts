import type { Storage } from '../../storage/Storage';
import type { SavedSolid } from '../export';

export async function loadParametricSolid(
  { parametricModels }: Storage,
  projectId: string,
): Promise<SavedSolid> {
  const { model } = await parametricModels.getDesign(projectId);
  return { solid: { kind: 'preset', model }, isCalibrated: true };
}
