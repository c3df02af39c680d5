import {
  computeBoundingRadius,
  getBoundsCenter3,
  type Bounds3,
} from '../../../core/geometry/vector3';
import { computeShadowRegion } from './computeShadowRegion';
import { BLUR_SHADER, FLATTEN_SHADER, SHADOW_TEXTURE_SIZE } from './groundShaders';
import { ShaderProgram, type UniformValue } from './ShaderProgram';
import type { QuadArray, TriangleArray } from './vertexArrays';

interface RenderTarget {
  readonly texture: WebGLTexture;
  readonly framebuffer: WebGLFramebuffer;
}

function createRenderTarget(gl: WebGL2RenderingContext): RenderTarget {
  const size = SHADOW_TEXTURE_SIZE;
  const texture = gl.createTexture();
  gl.bindTexture(gl.TEXTURE_2D, texture);
  gl.texImage2D(gl.TEXTURE_2D, 0, gl.RGBA, size, size, 0, gl.RGBA, gl.UNSIGNED_BYTE, null);
  gl.texParameteri(gl.TEXTURE_2D, gl.TEXTURE_MIN_FILTER, gl.LINEAR);
  gl.texParameteri(gl.TEXTURE_2D, gl.TEXTURE_WRAP_S, gl.CLAMP_TO_EDGE);
  gl.texParameteri(gl.TEXTURE_2D, gl.TEXTURE_WRAP_T, gl.CLAMP_TO_EDGE);
  const framebuffer = gl.createFramebuffer();
  gl.bindFramebuffer(gl.FRAMEBUFFER, framebuffer);
  gl.framebufferTexture2D(gl.FRAMEBUFFER, gl.COLOR_ATTACHMENT0, gl.TEXTURE_2D, texture, 0);
  return { texture, framebuffer };
}

/** The blurred cast shadow (red) and contact shadow (green) of a mesh, seen from above. */
export class ShadowTexture {
  private readonly flattenProgram: ShaderProgram;
  private readonly blurProgram: ShaderProgram;
  private readonly result: RenderTarget;
  private readonly intermediate: RenderTarget;

  constructor(
    private readonly gl: WebGL2RenderingContext,
    private readonly quad: QuadArray,
  ) {
    this.flattenProgram = new ShaderProgram(gl, FLATTEN_SHADER);
    this.blurProgram = new ShaderProgram(gl, BLUR_SHADER);
    this.result = createRenderTarget(gl);
    this.intermediate = createRenderTarget(gl);
  }

  /** Leaves the result bound to texture unit 0. Changes the framebuffer and the viewport. */
  renderShadows(faces: TriangleArray, bounds: Bounds3): void {
    const { gl } = this;
    gl.viewport(0, 0, SHADOW_TEXTURE_SIZE, SHADOW_TEXTURE_SIZE);
    gl.clearColor(0, 0, 0, 0);
    this.clearTarget(this.intermediate);
    this.clearTarget(this.result);
    this.flattenFaces(faces, bounds);
    // The shadows cover about a fifth of the texture, and the rest stays cleared.
    const { x, y, width, height } = computeShadowRegion(bounds);
    gl.enable(gl.SCISSOR_TEST);
    gl.scissor(x, y, width, height);
    this.blurTexture(this.result, this.intermediate, [1, 0]);
    this.blurTexture(this.intermediate, this.result, [0, 1]);
    gl.disable(gl.SCISSOR_TEST);
    gl.bindTexture(gl.TEXTURE_2D, this.result.texture);
  }

  private clearTarget({ framebuffer }: RenderTarget): void {
    this.gl.bindFramebuffer(this.gl.FRAMEBUFFER, framebuffer);
    this.gl.clear(this.gl.COLOR_BUFFER_BIT);
  }

  private flattenFaces(faces: TriangleArray, bounds: Bounds3): void {
    const { gl } = this;
    const [centerX, centerY] = getBoundsCenter3(bounds);
    const center = [centerX, centerY, bounds.min[2]];
    gl.enable(gl.BLEND);
    gl.blendFunc(gl.ONE, gl.ONE);
    for (const isCast of [1, 0]) {
      this.flattenProgram.bindProgram({ center, radius: computeBoundingRadius(bounds), isCast });
      faces.drawArray();
    }
    gl.disable(gl.BLEND);
  }

  private blurTexture(source: RenderTarget, target: RenderTarget, direction: UniformValue): void {
    this.gl.bindFramebuffer(this.gl.FRAMEBUFFER, target.framebuffer);
    this.gl.bindTexture(this.gl.TEXTURE_2D, source.texture);
    this.blurProgram.bindProgram({ direction });
    this.quad.drawArray();
  }
}
