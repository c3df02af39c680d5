/** Divisible by 4, so that a row of 3-byte texels needs no padding, and by 2 texels for each edge. */
export const EDGE_TEXTURE_WIDTH = 512;
/** Unit 0 holds the shadows. */
export const EDGE_TEXTURE_UNITS = { points: 1, faceNormals: 2 };

const COMPONENT_COUNT = 3;
const VERTICES_PER_EDGE = 6;

/** Uploads x, y, z `values` as rows of texels. Int8 values are normalised to the range from −1 to 1. */
function createVectorTexture(
  gl: WebGL2RenderingContext,
  values: Float32Array | Int8Array,
): WebGLTexture {
  const rowLength = COMPONENT_COUNT * EDGE_TEXTURE_WIDTH;
  const rowCount = Math.max(1, Math.ceil(values.length / rowLength));
  const isNormalized = values instanceof Int8Array;
  const texels = new (isNormalized ? Int8Array : Float32Array)(rowCount * rowLength);
  texels.set(values);
  const [format, type] = isNormalized ? [gl.RGB8_SNORM, gl.BYTE] : [gl.RGB32F, gl.FLOAT];
  const texture = gl.createTexture();
  gl.bindTexture(gl.TEXTURE_2D, texture);
  gl.texImage2D(gl.TEXTURE_2D, 0, format, EDGE_TEXTURE_WIDTH, rowCount, 0, gl.RGB, type, texels);
  // A float texture with any other filter is incomplete, and reads as zero.
  gl.texParameteri(gl.TEXTURE_2D, gl.TEXTURE_MIN_FILTER, gl.NEAREST);
  gl.texParameteri(gl.TEXTURE_2D, gl.TEXTURE_MAG_FILTER, gl.NEAREST);
  return texture;
}

/**
 * One quad for each pair of `points`, by vertex pulling: the shader reads both ends from a texture.
 * Hermes then expands no edge, and the GPU gets one batch instead of an instance for each quad.
 */
export class EdgeList {
  private readonly vertexCount: number;
  /** It has no attributes. Binding it detaches those of the previous draw. */
  private readonly vertexArray: WebGLVertexArrayObject;
  private readonly pointTexture: WebGLTexture;
  private readonly normalTexture: WebGLTexture;

  /** An edge with `faceNormals` is drawn only as a silhouette. */
  constructor(
    private readonly gl: WebGL2RenderingContext,
    points: Float32Array,
    faceNormals: Int8Array = new Int8Array(points.length),
  ) {
    this.vertexCount = (VERTICES_PER_EDGE * points.length) / (2 * COMPONENT_COUNT);
    this.vertexArray = gl.createVertexArray();
    gl.activeTexture(gl.TEXTURE0 + EDGE_TEXTURE_UNITS.points);
    this.pointTexture = createVectorTexture(gl, points);
    this.normalTexture = createVectorTexture(gl, faceNormals);
    gl.activeTexture(gl.TEXTURE0);
  }

  drawArray(): void {
    const { gl } = this;
    gl.activeTexture(gl.TEXTURE0 + EDGE_TEXTURE_UNITS.points);
    gl.bindTexture(gl.TEXTURE_2D, this.pointTexture);
    gl.activeTexture(gl.TEXTURE0 + EDGE_TEXTURE_UNITS.faceNormals);
    gl.bindTexture(gl.TEXTURE_2D, this.normalTexture);
    gl.activeTexture(gl.TEXTURE0);
    gl.bindVertexArray(this.vertexArray);
    gl.drawArrays(gl.TRIANGLES, 0, this.vertexCount);
  }

  deleteArray(): void {
    this.gl.deleteVertexArray(this.vertexArray);
    this.gl.deleteTexture(this.pointTexture);
    this.gl.deleteTexture(this.normalTexture);
  }
}
