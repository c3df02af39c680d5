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

  /** Leaves the result bound to texture unit 0. Changes the framebuffer, viewport and blending. */
  renderShadows(faces: TriangleArray, placement: Record<'center' | 'radius', UniformValue>): void {
    const { gl } = this;
    gl.viewport(0, 0, SHADOW_TEXTURE_SIZE, SHADOW_TEXTURE_SIZE);
    gl.disable(gl.CULL_FACE);
    gl.blendFunc(gl.ONE, gl.ONE);
    gl.bindFramebuffer(gl.FRAMEBUFFER, this.result.framebuffer);
    gl.clearColor(0, 0, 0, 0);
    gl.clear(gl.COLOR_BUFFER_BIT);
    for (const isCast of [1, 0]) {
      this.flattenProgram.bindProgram({ ...placement, isCast });
      faces.drawArray();
    }
    gl.blendFunc(gl.ONE, gl.ZERO);
    this.blurTexture(this.result, this.intermediate, [1, 0]);
    this.blurTexture(this.intermediate, this.result, [0, 1]);
    gl.bindTexture(gl.TEXTURE_2D, this.result.texture);
  }

  private blurTexture(source: RenderTarget, target: RenderTarget, direction: UniformValue): void {
    this.gl.bindFramebuffer(this.gl.FRAMEBUFFER, target.framebuffer);
    this.gl.bindTexture(this.gl.TEXTURE_2D, source.texture);
    this.blurProgram.bindProgram({ direction });
    this.quad.drawArray();
  }
}
