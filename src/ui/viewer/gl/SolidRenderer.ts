import type { ExpoWebGLRenderingContext } from 'expo-gl';

import { clampValue } from '../../../core/clampValue';
import { getBoundsSize3 } from '../../../core/geometry/vector3';
import {
  computeProjectionMatrix,
  computeViewMatrix,
  type OrbitCamera,
} from '../../../core/rendering/camera';
import { COLORS } from '../../../core/rendering/colors';
import type { DisplayMesh } from '../../../core/rendering/displayMesh';
import {
  EDGE_WIDTHS,
  LAYER_BANDS,
  REPAIRED_FACE_COLORS,
  SOLID_PALETTES,
} from '../../../core/rendering/solidShading';
import type { SolidScene } from '../SolidScene';
import { EDGE_TEXTURE_UNITS, EdgeList } from './EdgeList';
import { EDGE_SHADER } from './edgeShader';
import { FACE_SHADER } from './faceShader';
import { GROUND_SHADER } from './groundShaders';
import { convertColor, ShaderProgram, type UniformValue } from './ShaderProgram';
import { ShadowTexture } from './ShadowTexture';
import { QuadArray, TriangleArray } from './vertexArrays';

/** Faces recede by their depth slope over this many points, which uncovers an edge's full width. */
const FACE_OFFSET_PT = 0.8;
const FACE_OFFSET_UNITS = 2;
/** The grid's pitch is the power of ten that gives about this many cells for each bounding radius. */
const GRID_CELLS_PER_RADIUS = 5;
/** Shadows fade out as the eye sinks from this angle to the ground. */
const SHADOW_FADE_ELEVATION_RAD = 0.15;

type Uniforms = Readonly<Record<string, UniformValue>>;

/** The vertex array of one piece of data, which is uploaded again when that data changes. */
class UploadedArray<Data, Uploaded extends EdgeList | TriangleArray> {
  private current: { readonly data: Data; readonly array: Uploaded } | null = null;

  constructor(private readonly uploadData: (data: Data) => Uploaded) {}

  getArray(data: Data): Uploaded {
    if (this.current === null || this.current.data !== data) {
      this.current?.array.deleteArray();
      this.current = { data, array: this.uploadData(data) };
    }
    return this.current.array;
  }
}

function createRampUniforms(colors: readonly string[]): Uniforms {
  const [darkColor, middleColor, lightColor] = colors.map(convertColor);
  return { darkColor, middleColor, lightColor };
}

/** Draws scenes into one OpenGL ES 3 context. Its resources end with that context. */
export class SolidRenderer {
  private readonly groundProgram: ShaderProgram;
  private readonly faceProgram: ShaderProgram;
  private readonly edgeProgram: ShaderProgram;
  private readonly quad: QuadArray;
  private readonly shadows: ShadowTexture;
  private shadowedMesh: DisplayMesh | null = null;

  private readonly faces = new UploadedArray(
    (mesh: DisplayMesh) => new TriangleArray(this.gl, mesh),
  );
  private readonly creases = new UploadedArray(
    (mesh: DisplayMesh) => new EdgeList(this.gl, mesh.creaseEdges),
  );
  private readonly silhouettes = new UploadedArray(
    (mesh: DisplayMesh) => new EdgeList(this.gl, mesh.smoothEdges, mesh.smoothEdgeNormals),
  );
  private readonly openEdges = new UploadedArray(
    (points: Float32Array) => new EdgeList(this.gl, points),
  );
  private readonly repairedFaces = new UploadedArray(
    (positions: Float32Array) => new TriangleArray(this.gl, { positions }),
  );

  constructor(private readonly gl: ExpoWebGLRenderingContext) {
    this.groundProgram = new ShaderProgram(gl, GROUND_SHADER);
    this.faceProgram = new ShaderProgram(gl, FACE_SHADER);
    this.edgeProgram = new ShaderProgram(gl, EDGE_SHADER);
    this.quad = new QuadArray(gl);
    this.shadows = new ShadowTexture(gl, this.quad);
    this.edgeProgram.assignTextureUnits(EDGE_TEXTURE_UNITS);
    gl.enable(gl.POLYGON_OFFSET_FILL);
  }

  /** Draws and presents one frame. `camera` must be on the scene's mesh. */
  drawFrame(scene: SolidScene, camera: OrbitCamera | null, repairOpacity: number): void {
    const { mesh } = scene;
    if (mesh && camera) {
      const uniforms = this.createFrameUniforms(scene, mesh, camera);
      if (mesh !== this.shadowedMesh) {
        this.shadows.renderShadows(this.faces.getArray(mesh), mesh.bounds);
        this.shadowedMesh = mesh;
      }
      this.clearScreen(scene);
      this.drawFaces(scene, mesh, uniforms, repairOpacity);
      this.drawGround(scene, camera, uniforms);
      this.drawEdges(scene, mesh, uniforms);
    } else {
      this.clearScreen(scene);
    }
    this.gl.endFrameEXP();
  }

  private createFrameUniforms(scene: SolidScene, mesh: DisplayMesh, camera: OrbitCamera): Uniforms {
    return {
      view: computeViewMatrix(camera),
      projection: computeProjectionMatrix(camera, scene),
      center: [camera.target[0], camera.target[1], mesh.bounds.min[2]],
      radius: camera.radius,
      pixelRatio: this.gl.drawingBufferWidth / scene.width,
    };
  }

  private clearScreen({ scheme }: SolidScene): void {
    const { gl } = this;
    const [red, green, blue] = convertColor(COLORS[scheme].canvas);
    gl.bindFramebuffer(gl.FRAMEBUFFER, null);
    gl.viewport(0, 0, gl.drawingBufferWidth, gl.drawingBufferHeight);
    gl.blendFunc(gl.ONE, gl.ONE_MINUS_SRC_ALPHA);
    gl.depthMask(true);
    gl.clearColor(red, green, blue, 1);
    gl.clear(gl.COLOR_BUFFER_BIT | gl.DEPTH_BUFFER_BIT);
  }

  private drawGround({ scheme }: SolidScene, camera: OrbitCamera, uniforms: Uniforms): void {
    const { shadow, castShadowOpacity, contactShadowOpacity } = SOLID_PALETTES[scheme];
    const strength = clampValue(camera.elevationRad / SHADOW_FADE_ELEVATION_RAD, 0, 1);
    this.groundProgram.bindProgram({
      ...uniforms,
      gridPitch: 10 ** Math.round(Math.log10(camera.radius / GRID_CELLS_PER_RADIUS)),
      canvasColor: convertColor(COLORS[scheme].canvas),
      gridColor: convertColor(COLORS[scheme].text),
      shadowColor: convertColor(shadow),
      shadowOpacities: [strength * castShadowOpacity, strength * contactShadowOpacity],
    });
    this.quad.drawArray();
  }

  private drawFaces(
    scene: SolidScene,
    mesh: DisplayMesh,
    uniforms: Uniforms,
    repairOpacity: number,
  ): void {
    const { gl } = this;
    gl.enable(gl.DEPTH_TEST);
    gl.polygonOffset((FACE_OFFSET_PT * gl.drawingBufferWidth) / scene.width, FACE_OFFSET_UNITS);
    if (!scene.showsBackFaces) {
      gl.enable(gl.CULL_FACE);
    }
    this.faceProgram.bindProgram({
      ...uniforms,
      ...createRampUniforms(SOLID_PALETTES[scene.scheme].faces),
      height: getBoundsSize3(mesh.bounds)[2] || 1,
      bandPitch: (scene.layerMm ?? 0) * LAYER_BANDS.layerCount,
      opacity: 1,
    });
    this.faces.getArray(mesh).drawArray();
    gl.depthMask(false);
    if (scene.repairedTriangles && repairOpacity > 0) {
      const ramp = createRampUniforms(REPAIRED_FACE_COLORS);
      this.faceProgram.bindProgram({ ...ramp, opacity: repairOpacity });
      gl.enable(gl.BLEND);
      this.repairedFaces.getArray(scene.repairedTriangles).drawArray();
      gl.disable(gl.BLEND);
    }
    gl.disable(gl.CULL_FACE);
    gl.polygonOffset(0, 0);
  }

  private drawEdges(scene: SolidScene, mesh: DisplayMesh, uniforms: Uniforms): void {
    const { gl } = this;
    const palette = SOLID_PALETTES[scene.scheme];
    gl.enable(gl.BLEND);
    this.edgeProgram.bindProgram({
      ...uniforms,
      viewportSize: [gl.drawingBufferWidth, gl.drawingBufferHeight],
      lineWidth: EDGE_WIDTHS.viewer,
      lineColor: convertColor(palette.edge),
    });
    this.creases.getArray(mesh).drawArray();
    this.silhouettes.getArray(mesh).drawArray();
    gl.disable(gl.DEPTH_TEST);
    if (scene.openEdges) {
      this.edgeProgram.bindProgram({
        lineWidth: EDGE_WIDTHS.openEdge,
        lineColor: convertColor(palette.openEdge),
      });
      this.openEdges.getArray(scene.openEdges).drawArray();
    }
    gl.disable(gl.BLEND);
  }
}
