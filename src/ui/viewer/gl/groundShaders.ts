import { GRID, SHADOWS } from '../../../core/rendering/solidShading';
import { formatFloat, formatVector, FRAME_UNIFORMS } from './glsl';
import type { ShaderSource } from './ShaderProgram';

/** The shadow texture covers the ground. At this size the contact blur is about one texel. */
export const SHADOW_TEXTURE_SIZE = 256;

/** Faces below this fraction of the bounding radius make the contact shadow. */
const CONTACT_HEIGHT = 0.01;
/** Linear filtering lets the blur skip texels. Wider spacing is cheaper, but shows steps. */
const BLUR_TAP_SPACING = 1.5;
const BLUR_SIDE_TAP_COUNT = 6;

/** How far the blur carries a shadow, with one texel for the linear filter. */
export const BLUR_REACH_TEXELS = BLUR_SIDE_TAP_COUNT * BLUR_TAP_SPACING + 1;

const TEXELS_PER_MM = SHADOW_TEXTURE_SIZE / (2 * GRID.extent * SHADOWS.referenceRadiusMm);
const BLUR_SIGMAS = [SHADOWS.castBlurSigmaMm, SHADOWS.contactBlurSigmaMm].map(
  (sigmaMm) => sigmaMm * TEXELS_PER_MM,
);

const BLUR_OFFSETS = Array.from(
  { length: 2 * BLUR_SIDE_TAP_COUNT + 1 },
  (_, index) => (index - BLUR_SIDE_TAP_COUNT) * BLUR_TAP_SPACING,
);

function computeBlurWeight(offset: number, sigma: number): number {
  const computeGaussian = (distance: number): number => Math.exp(-0.5 * (distance / sigma) ** 2);
  return computeGaussian(offset) / BLUR_OFFSETS.reduce((sum, tap) => sum + computeGaussian(tap), 0);
}

/** The weights are constants, because a drag blurs the shadows again for every rebuild. */
function formatBlurTap(offset: number): string {
  const weights = formatVector(BLUR_SIGMAS.map((sigma) => computeBlurWeight(offset, sigma)));
  const point = `texturePoint + direction * ${formatFloat(offset / SHADOW_TEXTURE_SIZE)}`;
  return `${weights} * textureLod(shadows, ${point}, 0.0).rg`;
}

/** Flattens the mesh: its cast shadow into red when `isCast` is 1, else its footprint into green. */
export const FLATTEN_SHADER: ShaderSource = {
  vertex: `
uniform vec3 center;
uniform float radius;
uniform float isCast;
layout(location = 0) in vec3 position;
out float elevation;

void main() {
  vec3 point = (position - center) / radius;
  vec2 shift = isCast * point.z * ${formatVector([SHADOWS.castOffset.x, SHADOWS.castOffset.y])};
  elevation = point.z;
  gl_Position = vec4((point.xy + shift) / ${formatFloat(GRID.extent)}, 0.0, 1.0);
}`,
  fragment: `
uniform float isCast;
in float elevation;
out vec4 color;

void main() {
  color = vec4(isCast, (1.0 - isCast) * step(elevation, ${formatFloat(CONTACT_HEIGHT)}), 0.0, 0.0);
}`,
};

/** One pass of a separable Gaussian blur, with a sigma for each of the two shadows. */
export const BLUR_SHADER: ShaderSource = {
  vertex: `
layout(location = 0) in vec2 corner;
out vec2 texturePoint;

void main() {
  texturePoint = 0.5 + 0.5 * corner;
  gl_Position = vec4(corner, 0.0, 1.0);
}`,
  fragment: `
uniform sampler2D shadows;
uniform vec2 direction;
in vec2 texturePoint;
out vec4 color;

void main() {
  color = vec4(${BLUR_OFFSETS.map(formatBlurTap).join(' + ')}, 0.0, 1.0);
}`,
};

/** It is opaque and lies at the far plane, so it is shaded only where the model leaves it visible. */
export const GROUND_SHADER: ShaderSource = {
  vertex: `${FRAME_UNIFORMS}
uniform float gridPitch;
layout(location = 0) in vec2 corner;
out vec2 groundPoint;
out vec2 gridPoint;

void main() {
  vec2 point = center.xy + corner * radius * ${formatFloat(GRID.extent)};
  groundPoint = corner;
  gridPoint = point / gridPitch;
  gl_Position = projection * view * vec4(point, center.z, 1.0);
  gl_Position.z = 0.999 * gl_Position.w;
}`,
  fragment: `
uniform sampler2D shadows;
uniform float pixelRatio;
uniform vec3 canvasColor;
uniform vec3 gridColor;
uniform vec3 shadowColor;
uniform vec2 shadowOpacities;
in vec2 groundPoint;
in vec2 gridPoint;
out vec4 color;

// Lines fade out where they are too close together to be resolved.
float computeLines(vec2 point) {
  vec2 pixelSize = fwidth(point) + 0.000001;
  vec2 distancePx = abs(fract(point + 0.5) - 0.5) / pixelSize;
  float halfWidthPx = ${formatFloat(GRID.lineWidth / 2)} * pixelRatio;
  vec2 lines = clamp(halfWidthPx + 0.5 - distancePx, 0.0, 1.0)
    * (1.0 - smoothstep(0.1, 0.3, pixelSize));
  return max(lines.x, lines.y);
}

void main() {
  float grid = (1.0 - smoothstep(0.3, 1.0, length(groundPoint))) * max(
    ${formatFloat(GRID.minorOpacity)} * computeLines(gridPoint),
    ${formatFloat(GRID.majorOpacity)} * computeLines(gridPoint / ${formatFloat(GRID.majorInterval)}));
  vec2 light = 1.0 - shadowOpacities * texture(shadows, 0.5 + 0.5 * groundPoint).rg;
  color = vec4(mix(shadowColor, mix(canvasColor, gridColor, grid), light.x * light.y), 1.0);
}`,
};
