import { parseColorChannels } from '../../../core/rendering/colors';

/** A float, a vector of 2 or 3 floats, or a column-major 4 × 4 matrix. */
export type UniformValue = number | readonly number[];

export interface ShaderSource {
  readonly vertex: string;
  readonly fragment: string;
}

const SHADER_HEADER = '#version 300 es\nprecision highp float;\n';

/** Returns `#RRGGBB` as the value of a `vec3` uniform. */
export function convertColor(color: string): number[] {
  return parseColorChannels(color).map((channel) => channel / 255);
}

export class ShaderProgram {
  private readonly program: WebGLProgram;
  /** A lookup blocks until expo-gl's GL thread has caught up, so each is done once. */
  private readonly locations = new Map<string, WebGLUniformLocation | null>();

  constructor(
    private readonly gl: WebGL2RenderingContext,
    source: ShaderSource,
  ) {
    this.program = gl.createProgram();
    const shaders = [
      this.attachShader(gl.VERTEX_SHADER, source.vertex),
      this.attachShader(gl.FRAGMENT_SHADER, source.fragment),
    ];
    gl.linkProgram(this.program);
    if (!gl.getProgramParameter(this.program, gl.LINK_STATUS)) {
      const logs = shaders.map((shader) => gl.getShaderInfoLog(shader));
      throw new Error(
        `linkProgram failed: ${gl.getProgramInfoLog(this.program)} ${logs.join(' ')}`,
      );
    }
  }

  /** Makes the program current and sets `uniforms`. A name that it does not use is skipped. */
  bindProgram(uniforms: Readonly<Record<string, UniformValue>>): void {
    this.gl.useProgram(this.program);
    for (const [name, value] of Object.entries(uniforms)) {
      const location = this.getLocation(name);
      // WebGL ignores a null location, but expo-gl would write to location 0.
      if (location) {
        this.setUniform(location, value);
      }
    }
  }

  /** Points each sampler in `unitsByName` at its texture unit. The others read unit 0. */
  assignTextureUnits(unitsByName: Readonly<Record<string, number>>): void {
    this.gl.useProgram(this.program);
    for (const [name, unit] of Object.entries(unitsByName)) {
      this.gl.uniform1i(this.getLocation(name), unit);
    }
  }

  private attachShader(type: GLenum, source: string): WebGLShader {
    const shader = this.gl.createShader(type);
    if (!shader) {
      throw new Error(`createShader returned no shader of type ${type}`);
    }
    this.gl.shaderSource(shader, SHADER_HEADER + source);
    this.gl.compileShader(shader);
    this.gl.attachShader(this.program, shader);
    return shader;
  }

  private getLocation(name: string): WebGLUniformLocation | null {
    if (!this.locations.has(name)) {
      this.locations.set(name, this.gl.getUniformLocation(this.program, name));
    }
    return this.locations.get(name) ?? null;
  }

  private setUniform(location: WebGLUniformLocation, value: UniformValue): void {
    if (typeof value === 'number') {
      this.gl.uniform1f(location, value);
    } else if (value.length === 2) {
      this.gl.uniform2f(location, value[0], value[1]);
    } else if (value.length === 3) {
      this.gl.uniform3f(location, value[0], value[1], value[2]);
    } else {
      this.gl.uniformMatrix4fv(location, false, new Float32Array(value));
    }
  }
}
