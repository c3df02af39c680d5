import { getVector3 } from '../../../core/geometry/vector3';
import { fitCamera, type CameraAngles, type OrbitCamera } from '../../../core/rendering/camera';
import { parseColorChannels, type ColorScheme } from '../../../core/rendering/colors';
import { decodeDisplayMesh, type DisplayMesh } from '../../../core/rendering/displayMesh';
import { EDGE_WIDTHS, SOLID_PALETTES } from '../../../core/rendering/solidShading';
import type { Thumbnails } from '../../../core/rendering/thumbnail';
import {
  encodeThumbnails,
  THUMBNAIL_HEIGHT_PX,
  THUMBNAIL_WIDTH_PX,
} from '../../formats/thumbnails';
import { encodeDisplayMesh } from '../../meshes/encodeDisplayMesh';
import type { ConnectedMesh } from '../../meshes/topology';
import type { ImageSize, RgbaImage } from '../../photos/RgbaImage';
import { computeStrokeCoverage, type Coverage } from '../coverage';
import { paintLayer } from '../paintLayers';
import { findVisibleEdges } from './findVisibleEdges';
import { renderFaces, type FaceBuffer } from './renderFaces';
import { renderShadows, type Shadows } from './renderShadows';

const THUMBNAIL_PIXELS_PER_POINT = 3;
const PICTURE_SIZE: ImageSize = { width: 2000, height: 1500 };
const PICTURE_EDGE_WIDTH_PX = 3.5;
/** The fraction of the image, on each side, that is left for the shadow. */
const MARGIN = 0.125;

/** What a picture consists of in any colour scheme. */
interface SolidLayers {
  readonly shadows: Shadows;
  readonly faces: FaceBuffer;
  readonly edges: Coverage;
}

function frameMesh(
  { bounds, positions }: DisplayMesh,
  { width, height }: ImageSize,
  angles?: CameraAngles,
): OrbitCamera {
  const points = Array.from({ length: positions.length / 3 }, (_, index) =>
    getVector3(positions, index),
  );
  const area = {
    x: MARGIN * width,
    y: MARGIN * height,
    width: (1 - 2 * MARGIN) * width,
    height: (1 - 2 * MARGIN) * height,
  };
  return fitCamera(bounds, points, area, angles);
}

/** Faces need no antialiasing, because an antialiased line covers every discontinuity. */
export function renderLayers(
  source: ConnectedMesh,
  size: ImageSize,
  edgeWidthPx: number,
  angles?: CameraAngles,
): SolidLayers {
  const mesh = decodeDisplayMesh(encodeDisplayMesh(source));
  const camera = frameMesh(mesh, size, angles);
  const faces = renderFaces(mesh, camera, size);
  const lines = findVisibleEdges(mesh, camera, faces).map((points) => ({
    vertices: points.map(({ x, y }) => ({ x, y, bulge: 0 })),
    closed: false,
  }));
  return {
    shadows: renderShadows(mesh, camera, size),
    faces,
    edges: computeStrokeCoverage(lines, size, edgeWidthPx),
  };
}

/** Returns the opaque RGBA colour of each shade from 0 to 255. */
function createShadeRamp(scheme: ColorScheme): Uint8ClampedArray {
  const [dark, middle, light] = SOLID_PALETTES[scheme].faces.map(parseColorChannels);
  const colors = Array.from({ length: 256 }, (_, shade) => {
    const end = shade < 127.5 ? dark : light;
    const weight = Math.abs(shade / 127.5 - 1);
    return [...middle.map((value, channel) => value + (end[channel] - value) * weight), 255];
  });
  return new Uint8ClampedArray(colors.flat());
}

/** Returns the RGBA colour of the shadow at each opacity from 0 to 255. */
function createShadowRamp(scheme: ColorScheme): Uint8ClampedArray {
  const channels = parseColorChannels(SOLID_PALETTES[scheme].shadow);
  return new Uint8ClampedArray(
    Array.from({ length: 256 }, (_, alpha) => [...channels, alpha]).flat(),
  );
}

export function paintSolid({ shadows, faces, edges }: SolidLayers, scheme: ColorScheme): RgbaImage {
  const { width, height, inverseDepths, shades } = faces;
  const { castShadowOpacity, contactShadowOpacity, edge } = SOLID_PALETTES[scheme];
  const shadeRamp = new Uint32Array(createShadeRamp(scheme).buffer);
  const shadowRamp = new Uint32Array(createShadowRamp(scheme).buffer);
  const pixels = new Uint32Array(width * height);
  for (let index = 0; index < pixels.length; index++) {
    if (inverseDepths[index] > 0) {
      pixels[index] = shadeRamp[shades[index]];
    } else if (shadows.cast[index] > 0 || shadows.contact[index] > 0) {
      const castAlpha = shadows.cast[index] * castShadowOpacity;
      const contactAlpha = shadows.contact[index] * contactShadowOpacity;
      pixels[index] = shadowRamp[Math.round(contactAlpha + castAlpha * (1 - contactAlpha / 255))];
    }
  }
  const image = { width, height, data: new Uint8ClampedArray(pixels.buffer) };
  paintLayer(image, { coverage: edges, color: edge });
  return image;
}

export function renderSolidThumbnails(mesh: ConnectedMesh): Promise<Thumbnails> {
  const size = { width: THUMBNAIL_WIDTH_PX, height: THUMBNAIL_HEIGHT_PX };
  const layers = renderLayers(mesh, size, EDGE_WIDTHS.thumbnail * THUMBNAIL_PIXELS_PER_POINT);
  return encodeThumbnails((scheme) => paintSolid(layers, scheme));
}

/** Returns the picture for PNG and JPG exports, in the light scheme on a transparent background. */
export function renderSolidPicture(mesh: ConnectedMesh): RgbaImage {
  return paintSolid(renderLayers(mesh, PICTURE_SIZE, PICTURE_EDGE_WIDTH_PX), 'light');
}
