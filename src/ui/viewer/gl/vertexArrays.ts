import type { IndexArray } from '../../../core/rendering/displayMesh';

const QUAD_CORNERS = new Float32Array([-1, -1, 1, -1, -1, 1, 1, 1]);
const QUAD_CORNER_COUNT = 4;

interface AttributeLayout {
  /** The shader locations of the attributes that alternate in the buffer. */
  readonly locations: readonly number[];
  readonly componentCount: 2 | 3;
  readonly isPerInstance?: boolean;
}

/** A vertex array object with its buffers. An attribute that has no buffer reads as zero. */
class VertexArray {
  private readonly vertexArray: WebGLVertexArrayObject;
  private readonly buffers: WebGLBuffer[] = [];

  constructor(protected readonly gl: WebGL2RenderingContext) {
    this.vertexArray = gl.createVertexArray();
    this.bindArray();
  }

  deleteArray(): void {
    this.gl.deleteVertexArray(this.vertexArray);
    this.buffers.forEach((buffer) => this.gl.deleteBuffer(buffer));
  }

  protected bindArray(): void {
    this.gl.bindVertexArray(this.vertexArray);
  }

  protected addBuffer(target: GLenum, values: ArrayBufferView): void {
    const buffer = this.gl.createBuffer();
    this.buffers.push(buffer);
    this.gl.bindBuffer(target, buffer);
    this.gl.bufferData(target, values, this.gl.STATIC_DRAW);
  }

  /** Int8 values are normalised to the range from −1 to 1. */
  protected addAttributes(values: Float32Array | Int8Array, layout: AttributeLayout): void {
    const { gl } = this;
    const { locations, componentCount, isPerInstance = false } = layout;
    const isNormalized = values instanceof Int8Array;
    const type = isNormalized ? gl.BYTE : gl.FLOAT;
    const byteCount = componentCount * values.BYTES_PER_ELEMENT;
    const stride = locations.length * byteCount;
    this.addBuffer(gl.ARRAY_BUFFER, values);
    locations.forEach((location, index) => {
      const offset = index * byteCount;
      gl.enableVertexAttribArray(location);
      gl.vertexAttribPointer(location, componentCount, type, isNormalized, stride, offset);
      gl.vertexAttribDivisor(location, isPerInstance ? 1 : 0);
    });
  }
}

/** The square from −1 to 1. */
export class QuadArray extends VertexArray {
  constructor(gl: WebGL2RenderingContext) {
    super(gl);
    this.addAttributes(QUAD_CORNERS, { locations: [0], componentCount: 2 });
  }

  drawArray(): void {
    this.bindArray();
    this.gl.drawArrays(this.gl.TRIANGLE_STRIP, 0, QUAD_CORNER_COUNT);
  }
}

/** One quad for each pair of `points`. Instancing spares Hermes from expanding every edge. */
export class EdgeArray extends QuadArray {
  private readonly edgeCount: number;

  constructor(gl: WebGL2RenderingContext, points: Float32Array, faceNormals?: Int8Array) {
    super(gl);
    this.edgeCount = points.length / 6;
    this.addAttributes(points, { locations: [1, 2], componentCount: 3, isPerInstance: true });
    if (faceNormals) {
      const layout = { locations: [3, 4], componentCount: 3, isPerInstance: true } as const;
      this.addAttributes(faceNormals, layout);
    }
  }

  override drawArray(): void {
    this.bindArray();
    this.gl.drawArraysInstanced(this.gl.TRIANGLE_STRIP, 0, QUAD_CORNER_COUNT, this.edgeCount);
  }
}

interface Triangles {
  readonly positions: Float32Array;
  readonly normals?: Int8Array;
  /** Without them, every three positions are a triangle. */
  readonly indices?: IndexArray;
}

export class TriangleArray extends VertexArray {
  constructor(
    gl: WebGL2RenderingContext,
    private readonly triangles: Triangles,
  ) {
    super(gl);
    this.addAttributes(triangles.positions, { locations: [0], componentCount: 3 });
    if (triangles.normals) {
      this.addAttributes(triangles.normals, { locations: [1], componentCount: 3 });
    }
    if (triangles.indices) {
      this.addBuffer(gl.ELEMENT_ARRAY_BUFFER, triangles.indices);
    }
  }

  drawArray(): void {
    const { gl } = this;
    const { positions, indices } = this.triangles;
    this.bindArray();
    if (indices) {
      const indexType = indices instanceof Uint32Array ? gl.UNSIGNED_INT : gl.UNSIGNED_SHORT;
      gl.drawElements(gl.TRIANGLES, indices.length, indexType, 0);
    } else {
      gl.drawArrays(gl.TRIANGLES, 0, positions.length / 3);
    }
  }
}
