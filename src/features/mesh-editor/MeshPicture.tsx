import type { ReactNode } from 'react';

import shaftSupportDark from '../../../assets/presets/shaft-support-dark.png';
import shaftSupportLight from '../../../assets/presets/shaft-support-light.png';
import { SolidPicture } from '../../ui/artwork/SolidPicture';

/** A shaft support that fills its parent and stands for mesh projects. */
export function MeshPicture(): ReactNode {
  return <SolidPicture sources={{ light: shaftSupportLight, dark: shaftSupportDark }} />;
}
