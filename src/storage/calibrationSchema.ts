import { type } from 'arktype';

export const imagePointSchema = type({ xPx: 'number', yPx: 'number' });

export const partGuideSchema = type({ outline: imagePointSchema.array() });

const corners = type([imagePointSchema, imagePointSchema, imagePointSchema, imagePointSchema]);

export const referenceSchema = type.or(
  { method: "'card'", corners },
  { method: "'paper'", paperSize: "'a4' | 'letter'", corners },
  { method: "'rectangle'", widthMm: 'number > 0', heightMm: 'number > 0', corners },
  { method: "'ruler'", lengthMm: 'number > 0', endpoints: [imagePointSchema, imagePointSchema] },
  { method: "'none'" },
);

export const calibrationSchema = type({
  reference: referenceSchema,
  thicknessMm: 'number >= 0 | null',
});
