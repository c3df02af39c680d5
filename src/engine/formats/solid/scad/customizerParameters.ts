import { PARAMETER_SPECS, type NumericParameterName } from '../../../../core/presets/parameter';
import {
  getParameter,
  PRESETS,
  type ParametricModel,
  type PresetId,
} from '../../../../core/presets/parametricModel';
import { formatDecimal } from '../../formatDecimal';

type Descriptions = Readonly<Partial<Record<NumericParameterName, string>>>;

const DESCRIPTIONS: Readonly<Record<PresetId, Descriptions>> = {
  l_bracket: {
    widthMm: 'Width along the bend',
    depthMm: 'Length of the base leg',
    heightMm: 'Length of the upright leg',
    wallMm: 'Thickness of the legs',
    boreMm: 'Diameter of the mounting holes, 0 for none',
    chamferMm: 'Chamfer on the four free corners, 0 for none',
    holeCountPerLeg: 'Holes in each leg',
  },
  spur_gear: {
    teeth: 'Number of teeth',
    moduleMm: 'Module: pitch diameter per tooth',
    heightMm: 'Face width',
    boreMm: 'Diameter of the shaft bore, 0 for none',
    chamferMm: 'Chamfer on both ends of the bore, 0 for none',
    backlashMm: 'Reduction of the tooth thickness at the pitch circle',
  },
  flange: {
    widthMm: 'Outer diameter',
    heightMm: 'Overall height',
    wallMm: 'Thickness of the plate and of the hub wall',
    boreMm: 'Diameter of the centre bore, 0 for none',
    chamferMm: 'Chamfer on the top outer edges, 0 for none',
    boltCount: 'Number of bolt holes, 0 for none',
    boltCircleDiameterMm: 'Diameter of the bolt circle',
    boltHoleDiameterMm: 'Diameter of each bolt hole',
  },
  enclosure: {
    widthMm: 'Outside width',
    depthMm: 'Outside depth',
    heightMm: 'Outside height without the lid',
    wallMm: 'Thickness of the walls, floor and lid',
    boreMm: 'Diameter of the cable hole, 0 for none',
    chamferMm: 'Chamfer on the vertical and bottom edges, 0 for none',
    clearanceMm: 'Gap between the lip of the lid and each wall',
  },
};

/** Returns one described assignment for each parameter, with its Customizer slider range. */
export function formatCustomizerParameters(model: ParametricModel): string[] {
  const lines = PRESETS[model.preset].parameterNames.flatMap((name) => {
    const { min, max, step, isOptional } = PARAMETER_SPECS[name];
    const value = formatDecimal(getParameter(model, name));
    return [
      `// ${DESCRIPTIONS[model.preset][name]}`,
      `${name} = ${value}; // [${isOptional ? 0 : min}:${step}:${max}]`,
    ];
  });
  return model.preset === 'enclosure'
    ? [...lines, '// Add a lid beside the base', `hasLid = ${model.params.hasLid};`]
    : lines;
}
