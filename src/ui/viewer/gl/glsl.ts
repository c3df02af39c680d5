/** Formats `value` as a GLSL float literal, which needs its decimal point. */
export function formatFloat(value: number): string {
  return value.toFixed(6);
}

export function formatVector(values: readonly number[]): string {
  return `vec${values.length}(${values.map(formatFloat).join(', ')})`;
}

/** The uniforms that every pass of one frame shares. `center` is the middle of the footprint. */
export const FRAME_UNIFORMS = `
uniform mat4 view;
uniform mat4 projection;
uniform vec3 center;
uniform float radius;
uniform float pixelRatio;
`;

/** Moves a view-space point towards the eye by more than one step of a 16-bit depth buffer. */
export const PULL_FORWARD = `
vec4 pullForward(vec4 point) {
  return vec4(point.xyz * 0.9997, 1.0);
}
`;
