import { scope } from 'arktype';

/** The part of a mesh design that is stored as JSON. It holds no path, so a copy needs no change. */
export const meshDetailsSchema = scope({
  vector3: ['number', 'number', 'number'],
  vertex: { x: 'number', y: 'number', bulge: 'number' },
  contour: { vertices: 'vertex[]', closed: 'boolean' },
  extrusion: { kind: "'extrude'", contours: 'contour[]', height: 'number' },
  revolution: { kind: "'revolve'", contour: 'contour' },
  combination: { kind: "'union' | 'subtract' | 'intersect'", operands: 'node[]' },
  transform: { kind: "'transform'", rotationDeg: 'vector3', translation: 'vector3', child: 'node' },
  node: 'extrusion | revolution | combination | transform',
  body: { name: 'string', node: 'node' },
  length: 'number > 0 | null',
  typedLengths: {
    extrusionDepth: 'length',
    measuredSize: { widthMm: 'length', depthMm: 'length', heightMm: 'length' },
  },
  plainStatus: { kind: "'used' | 'missing'" },
  retakeStatus: {
    kind: "'retake'",
    reason: "'photoUnreadable' | 'noOutline' | 'outlineCutOff' | 'mismatch'",
  },
  status: 'plainStatus | retakeStatus',
  outcome: {
    inputKey: 'string',
    status: "'built' | 'frontNeeded' | 'depthNeeded' | 'noOverlap'",
    viewStatuses: {
      front: 'status',
      back: 'status',
      left: 'status',
      right: 'status',
      top: 'status',
    },
  },
  solid: { bodies: 'body[]', unit: "'mm' | 'px'" },
  details: {
    typedLengths: { mm: 'typedLengths', px: 'typedLengths' },
    reconstruction: 'outcome | null',
    reconstructedSolid: 'solid | null',
  },
}).export().details;
