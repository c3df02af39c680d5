import type { SolidSource } from '../../engine/protocol/solidApi';
import type { Storage } from '../../storage/Storage';

export async function loadParametricSolid(
  { parametricModels }: Storage,
  projectId: string,
): Promise<SolidSource> {
  const { model } = await parametricModels.getDesign(projectId);
  return { kind: 'preset', model };
}
