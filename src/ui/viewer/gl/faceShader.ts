import {
  BACK_FACE_COLOR,
  HALF_VECTOR,
  LAYER_BANDS,
  LIGHT_DIRECTION,
  SHADING,
} from '../../../core/rendering/solidShading';
import { formatFloat, formatVector, FRAME_UNIFORMS, PULL_FORWARD } from './glsl';
import { convertColor, type ShaderSource } from './ShaderProgram';

/** Triangles without normals are an overlay: they are shaded flat, in front of the mesh. */
export const FACE_SHADER: ShaderSource = {
  vertex: `${FRAME_UNIFORMS}${PULL_FORWARD}
layout(location = 0) in vec3 position;
layout(location = 1) in vec3 normal;
out vec3 viewPosition;
out vec3 viewNormal;
out float elevation;
out float steepness;

void main() {
  vec4 point = view * vec4(position, 1.0);
  viewPosition = point.xyz;
  viewNormal = mat3(view) * normal;
  elevation = position.z - center.z;
  steepness = length(normal.xy);
  gl_Position = projection * (length(normal) > 0.0 ? point : pullForward(point));
}`,
  fragment: `
uniform float radius;
uniform float height;
uniform float bandPitch;
uniform float opacity;
uniform vec3 darkColor;
uniform vec3 middleColor;
uniform vec3 lightColor;
in vec3 viewPosition;
in vec3 viewNormal;
in float elevation;
in float steepness;
out vec4 color;

float computeShade(vec3 normal) {
  float diffuse = 0.5 + 0.5 * dot(normal, ${formatVector(LIGHT_DIRECTION)});
  float highlight = max(dot(normal, ${formatVector(HALF_VECTOR)}), 0.0001);
  return diffuse * diffuse * mix(${formatFloat(SHADING.groundFactor)}, 1.0, elevation / height)
    - ${formatFloat(SHADING.sideGradient)} * viewPosition.x / radius
    + ${formatFloat(SHADING.ambient)}
    + ${formatFloat(SHADING.specular)} * pow(highlight, ${formatFloat(SHADING.shininess)});
}

// Bands fade out on level faces, and where they are too close together to be resolved.
float computeBand() {
  float phase = elevation / bandPitch;
  float pixelPhase = fwidth(phase) + 0.0001;
  float band = clamp((0.17 - abs(fract(phase + 0.5) - 0.5)) / pixelPhase + 0.5, 0.0, 1.0);
  return band * smoothstep(0.1, 0.4, steepness) * (1.0 - smoothstep(0.25, 0.5, pixelPhase));
}

void main() {
  vec3 flatNormal = cross(dFdx(viewPosition), dFdy(viewPosition));
  vec3 normal = normalize(length(viewNormal) > 0.0 ? viewNormal : flatNormal);
  float shade = computeShade(normal);
  if (bandPitch > 0.0) {
    shade -= ${formatFloat(LAYER_BANDS.shadeDrop)} * computeBand();
  }
  float ramp = 2.0 * clamp(shade, 0.0, 1.0) - 1.0;
  vec3 frontColor = mix(middleColor, ramp < 0.0 ? darkColor : lightColor, abs(ramp));
  color = opacity * vec4(
    gl_FrontFacing ? frontColor : ${formatVector(convertColor(BACK_FACE_COLOR))}, 1.0);
}`,
};
