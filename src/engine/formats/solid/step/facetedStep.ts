import {
  getVector3,
  normalizeVector3,
  subtractVectors3,
  type Vector3,
} from '../../../../core/geometry/vector3';
import { convertToUnit, type DrawingUnit } from '../../../../core/units';
import { findCavityParents, findShells, NO_SHELL } from '../../../meshes/shells';
import { NO_TWIN, type ConnectedMesh } from '../../../meshes/topology';
import { countVertices, getNextHalfEdge } from '../../../meshes/TriangleMesh';
import { formatReal, StepWriter, type EntityName } from './StepWriter';

/** Adds one triangle as a planar face. `isReversed` turns its normal. */
type AddFace = (triangle: number, isReversed: boolean) => EntityName;

function formatBoolean(value: boolean): string {
  return value ? '.T.' : '.F.';
}

/** Neighbouring faces share their vertices and edges, so a reader need not sew them. */
function createFaceWriter(writer: StepWriter, mesh: ConnectedMesh, unit: DrawingUnit): AddFace {
  const { positions, indices, twins, faces } = mesh;
  const addTriple = (type: string, values: readonly number[]): EntityName =>
    writer.addEntity(`${type}('',(${values.map(formatReal).join()}))`);
  const points = Array.from({ length: countVertices(mesh) }, (_, vertex) =>
    addTriple(
      'CARTESIAN_POINT',
      getVector3(positions, vertex).map((value) => convertToUnit(value, unit)),
    ),
  );
  const vertices = points.map((point) => writer.addEntity(`VERTEX_POINT('',${point})`));
  const edgesByHalfEdge = new Map<number, EntityName>();

  function computeDirection(halfEdge: number): Vector3 {
    const end = getVector3(positions, indices[getNextHalfEdge(halfEdge)]);
    return normalizeVector3(subtractVectors3(end, getVector3(positions, indices[halfEdge])));
  }

  function addEdge(halfEdge: number): EntityName {
    const [start, end] = [indices[halfEdge], indices[getNextHalfEdge(halfEdge)]];
    const direction = addTriple('DIRECTION', computeDirection(halfEdge));
    const vector = writer.addEntity(`VECTOR('',${direction},1.)`);
    const line = writer.addEntity(`LINE('',${points[start]},${vector})`);
    return writer.addEntity(`EDGE_CURVE('',${vertices[start]},${vertices[end]},${line},.T.)`);
  }

  function addOrientedEdge(halfEdge: number): EntityName {
    const owner = twins[halfEdge] === NO_TWIN ? halfEdge : Math.min(halfEdge, twins[halfEdge]);
    const edge = edgesByHalfEdge.get(owner) ?? addEdge(owner);
    edgesByHalfEdge.set(owner, edge);
    return writer.addEntity(`ORIENTED_EDGE('',*,*,${edge},${formatBoolean(owner === halfEdge)})`);
  }

  return (triangle, isReversed) => {
    const first = 3 * triangle;
    const sense = formatBoolean(!isReversed);
    const edges = [first, first + 1, first + 2].map(addOrientedEdge);
    const loop = writer.addEntity(`EDGE_LOOP('',(${edges.join()}))`);
    const bound = writer.addEntity(`FACE_OUTER_BOUND('',${loop},${sense})`);
    const normal = addTriple('DIRECTION', getVector3(faces.normals, triangle));
    const xAxis = addTriple('DIRECTION', computeDirection(first));
    const frame = writer.addEntity(
      `AXIS2_PLACEMENT_3D('',${points[indices[first]]},${normal},${xAxis})`,
    );
    const plane = writer.addEntity(`PLANE('',${frame})`);
    return writer.addEntity(`ADVANCED_FACE('',(${bound}),${plane},${sense})`);
  };
}

/** Adds one solid for each outer shell, with its cavities as voids. */
function addSolids(
  writer: StepWriter,
  shells: readonly EntityName[],
  cavityParents: ReadonlyMap<number, number>,
): EntityName[] {
  const voids = shells.map((): EntityName[] => []);
  for (const [cavity, parent] of cavityParents) {
    voids[parent].push(writer.addEntity(`ORIENTED_CLOSED_SHELL('',*,${shells[cavity]},.F.)`));
  }
  return shells.flatMap((shell, index) =>
    cavityParents.has(index)
      ? []
      : writer.addEntity(
          voids[index].length === 0
            ? `MANIFOLD_SOLID_BREP('',${shell})`
            : `BREP_WITH_VOIDS('',${shell},(${voids[index].join()}))`,
        ),
  );
}

/** Writes `mesh` with one planar face for each triangle: as solids, or as surfaces when it is broken. */
export function formatFacetedStep(
  mesh: ConnectedMesh,
  { title, unit }: { title: string; unit: DrawingUnit },
): string {
  const writer = new StepWriter();
  const addFace = createFaceWriter(writer, mesh, unit);
  const shells = findShells(mesh, mesh.faces);
  const cavityParents = findCavityParents(mesh, shells);
  const isSolid = mesh.openEdgeCount === 0 && ![...cavityParents.values()].includes(NO_SHELL);
  const facesByShell = shells.shells.map((): EntityName[] => []);
  shells.shellIndices.forEach((shell, triangle) => {
    if (mesh.faces.areas[triangle] > 0) {
      // STEP stores a void with outward faces, and reverses the shell as a whole.
      facesByShell[shell].push(addFace(triangle, isSolid && cavityParents.has(shell)));
    }
  });
  const addShell = (faces: readonly EntityName[]): EntityName =>
    writer.addEntity(`${isSolid ? 'CLOSED' : 'OPEN'}_SHELL('',(${faces.join(',\n')}))`);
  const context = writer.addContext(unit);
  if (isSolid) {
    const solids = addSolids(writer, facesByShell.map(addShell), cavityParents);
    return writer.formatFile(
      title,
      writer.addEntity(`ADVANCED_BREP_SHAPE_REPRESENTATION('',(${solids.join()}),${context})`),
    );
  }
  const sheets = facesByShell.filter((faces) => faces.length > 0).map(addShell);
  const model = writer.addEntity(`SHELL_BASED_SURFACE_MODEL('',(${sheets.join()}))`);
  return writer.formatFile(
    title,
    writer.addEntity(`MANIFOLD_SURFACE_SHAPE_REPRESENTATION('',(${model}),${context})`),
  );
}
