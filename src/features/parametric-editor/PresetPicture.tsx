import type { ReactNode } from 'react';

import enclosureDark from '../../../assets/presets/enclosure-dark.png';
import enclosureLight from '../../../assets/presets/enclosure-light.png';
import flangeDark from '../../../assets/presets/flange-dark.png';
import flangeLight from '../../../assets/presets/flange-light.png';
import lBracketDark from '../../../assets/presets/l-bracket-dark.png';
import lBracketLight from '../../../assets/presets/l-bracket-light.png';
import spurGearDark from '../../../assets/presets/spur-gear-dark.png';
import spurGearLight from '../../../assets/presets/spur-gear-light.png';
import type { PresetId } from '../../core/presets/parametricModel';
import type { ColorScheme } from '../../core/rendering/colors';
import { SolidPicture } from '../../ui/artwork/SolidPicture';

const PICTURES: Readonly<Record<PresetId, Record<ColorScheme, number>>> = {
  l_bracket: { light: lBracketLight, dark: lBracketDark },
  spur_gear: { light: spurGearLight, dark: spurGearDark },
  flange: { light: flangeLight, dark: flangeDark },
  enclosure: { light: enclosureLight, dark: enclosureDark },
};

/** A preset with its default values, filling its parent. */
export function PresetPicture({ preset }: { readonly preset: PresetId }): ReactNode {
  return <SolidPicture sources={PICTURES[preset]} />;
}
