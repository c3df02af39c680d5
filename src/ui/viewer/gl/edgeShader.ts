import { EDGE_TEXTURE_WIDTH } from './EdgeList';
import { FRAME_UNIFORMS, PULL_FORWARD } from './glsl';
import type { ShaderSource } from './ShaderProgram';

/**
 * Draws each edge of an `EdgeList` as a screen-space quad. An edge with face normals is drawn only
 * as a silhouette. The shader antialiases, because expo-gl has no multisampling on Android.
 */
export const EDGE_SHADER: ShaderSource = {
  vertex: `${FRAME_UNIFORMS}${PULL_FORWARD}
uniform vec2 viewportSize;
uniform float lineWidth;
uniform highp sampler2D points;
uniform highp sampler2D faceNormals;
out float offsetPx;
out float halfWidthPx;

vec3 projectPoint(vec4 point) {
  vec4 clipPoint = projection * pullForward(point);
  return clipPoint.xyz / clipPoint.w;
}

bool isFrontFacing(vec3 normal, vec4 point) {
  return dot(mat3(view) * normal, point.xyz) < 0.0;
}

void main() {
  int pointIndex = 2 * (gl_VertexID / 6);
  ivec2 startTexel = ivec2(pointIndex % ${EDGE_TEXTURE_WIDTH}, pointIndex / ${EDGE_TEXTURE_WIDTH});
  ivec2 endTexel = startTexel + ivec2(1, 0);
  vec3 firstNormal = texelFetch(faceNormals, startTexel, 0).xyz;
  vec3 secondNormal = texelFetch(faceNormals, endTexel, 0).xyz;
  vec4 viewStart = view * vec4(texelFetch(points, startTexel, 0).xyz, 1.0);
  vec4 viewEnd = view * vec4(texelFetch(points, endTexel, 0).xyz, 1.0);
  // The two triangles take the corners 0, 1, 2 and 1, 2, 3.
  int cornerIndex = gl_VertexID % 3 + gl_VertexID / 3 % 2;
  vec2 corner = 2.0 * vec2(cornerIndex % 2, cornerIndex / 2) - 1.0;
  bool isHidden = length(firstNormal) > 0.0
    && isFrontFacing(firstNormal, viewStart) == isFrontFacing(secondNormal, viewStart);
  vec3 first = projectPoint(viewStart);
  vec3 second = projectPoint(viewEnd);
  vec2 along = normalize((second.xy - first.xy) * viewportSize + vec2(0.0001, 0.0));
  halfWidthPx = 0.5 * lineWidth * pixelRatio;
  offsetPx = corner.y * (halfWidthPx + 0.5);
  vec2 shiftPx = vec2(-along.y, along.x) * offsetPx + along * corner.x * 0.5 * halfWidthPx;
  vec3 point = corner.x < 0.0 ? first : second;
  gl_Position = isHidden
    ? vec4(0.0, 0.0, 2.0, 1.0)
    : vec4(point.xy + 2.0 * shiftPx / viewportSize, point.z, 1.0);
}`,
  fragment: `
uniform vec3 lineColor;
in float offsetPx;
in float halfWidthPx;
out vec4 color;

void main() {
  color = vec4(lineColor, 1.0) * clamp(halfWidthPx + 0.5 - abs(offsetPx), 0.0, 1.0);
}`,
};
