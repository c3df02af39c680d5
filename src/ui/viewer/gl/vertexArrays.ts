import type { IndexArray } from '../../../core/rendering/displayMesh';

const QUAD_CORNERS = new Float32Array([-1, -1, 1, -1, -1, 1, 1, 1]);
const QUAD_CORNER_COUNT = 4;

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
  protected addAttribute(
    location: number,
    values: Float32Array | Int8Array,
    componentCount: 2 | 3,
  ): void {
    const { gl } = this;
    const isNormalized = values instanceof Int8Array;
    const type = isNormalized ? gl.BYTE : gl.FLOAT;
    this.addBuffer(gl.ARRAY_BUFFER, values);
    gl.enableVertexAttribArray(location);
    gl.vertexAttribPointer(location, componentCount, type, isNormalized, 0, 0);
  }
}

/** The square from −1 to 1. */
export class QuadArray extends VertexArray {
  constructor(gl: WebGL2RenderingContext) {
    super(gl);
    this.addAttribute(0, QUAD_CORNERS, 2);
  }

  drawArray(): void {
    this.bindArray();
    this.gl.drawArrays(this.gl.TRIANGLE_STRIP, 0, QUAD_CORNER_COUNT);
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
    this.addAttribute(0, triangles.positions, 3);
    if (triangles.normals) {
      this.addAttribute(1, triangles.normals, 3);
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
