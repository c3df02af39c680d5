import { MM_PER_INCH, type DrawingUnit } from '../../../../core/units';
import { APPLICATION_NAME } from '../../applicationName';

/** The name of an entity instance, such as `#12`. */
export type EntityName = `#${number}`;

const SIGNIFICANT_DIGIT_COUNT = 12;

export function formatReal(value: number): string {
  return value
    .toExponential(SIGNIFICANT_DIGIT_COUNT - 1)
    .replace(/0*e/, 'E')
    .replace(/E\+0$/, '');
}

/** Quotes `text`, with the `\X2\` escape for every character outside printable ASCII. */
function formatString(text: string): string {
  const escaped = text.replace(/['\\]/g, '$&$&').replace(/[^ -~]+/g, (run) => {
    const units = run.split('').map((unit) => unit.charCodeAt(0).toString(16).padStart(4, '0'));
    return `\\X2\\${units.join('').toUpperCase()}\\X0\\`;
  });
  return `'${escaped}'`;
}

/** Collects the entities of an ISO 10303-21 file with one AP214 product. */
export class StepWriter {
  private readonly lines: string[] = [];

  addEntity(definition: string): EntityName {
    const name: EntityName = `#${this.lines.length + 1}`;
    this.lines.push(`${name}=${definition};`);
    return name;
  }

  /** Adds the representation context for coordinates in `unit`. */
  addContext(unit: DrawingUnit): EntityName {
    const millimetre = this.addEntity('(LENGTH_UNIT()NAMED_UNIT(*)SI_UNIT(.MILLI.,.METRE.))');
    const length = unit === 'in' ? this.addInch(millimetre) : millimetre;
    const angle = this.addEntity('(NAMED_UNIT(*)PLANE_ANGLE_UNIT()SI_UNIT($,.RADIAN.))');
    const solidAngle = this.addEntity('(NAMED_UNIT(*)SI_UNIT($,.STERADIAN.)SOLID_ANGLE_UNIT())');
    const uncertainty = this.addEntity(
      `UNCERTAINTY_MEASURE_WITH_UNIT(LENGTH_MEASURE(1.E-7),${length},'distance_accuracy_value','')`,
    );
    return this.addEntity(
      `(GEOMETRIC_REPRESENTATION_CONTEXT(3)GLOBAL_UNCERTAINTY_ASSIGNED_CONTEXT((${uncertainty}))` +
        `GLOBAL_UNIT_ASSIGNED_CONTEXT((${length},${angle},${solidAngle}))REPRESENTATION_CONTEXT('',''))`,
    );
  }

  /** Adds the product whose shape is `representation`, and returns the whole file. */
  formatFile(title: string, representation: EntityName): string {
    const name = formatString(title);
    const application = this.addEntity("APPLICATION_CONTEXT('automotive design')");
    this.addEntity(
      `APPLICATION_PROTOCOL_DEFINITION('international standard','automotive_design',2000,${application})`,
    );
    const productContext = this.addEntity(`PRODUCT_CONTEXT('',${application},'mechanical')`);
    const product = this.addEntity(`PRODUCT(${name},${name},'',(${productContext}))`);
    const formation = this.addEntity(`PRODUCT_DEFINITION_FORMATION('','',${product})`);
    const stage = this.addEntity(
      `PRODUCT_DEFINITION_CONTEXT('part definition',${application},'design')`,
    );
    const definition = this.addEntity(`PRODUCT_DEFINITION('design','',${formation},${stage})`);
    const shape = this.addEntity(`PRODUCT_DEFINITION_SHAPE('','',${definition})`);
    this.addEntity(`SHAPE_DEFINITION_REPRESENTATION(${shape},${representation})`);
    const system = formatString(APPLICATION_NAME);
    return `ISO-10303-21;
HEADER;
FILE_DESCRIPTION(('Faceted mesh'),'2;1');
FILE_NAME(${name},'${new Date().toISOString()}',(''),(''),${system},${system},'');
FILE_SCHEMA(('AUTOMOTIVE_DESIGN { 1 0 10303 214 1 1 1 1 }'));
ENDSEC;
DATA;
${this.lines.join('\n')}
ENDSEC;
END-ISO-10303-21;
`;
  }

  private addInch(millimetre: EntityName): EntityName {
    const measure = this.addEntity(
      `LENGTH_MEASURE_WITH_UNIT(LENGTH_MEASURE(${MM_PER_INCH}),${millimetre})`,
    );
    const exponents = this.addEntity('DIMENSIONAL_EXPONENTS(1.,0.,0.,0.,0.,0.,0.)');
    return this.addEntity(
      `(CONVERSION_BASED_UNIT('INCH',${measure})LENGTH_UNIT()NAMED_UNIT(${exponents}))`,
    );
  }
}
