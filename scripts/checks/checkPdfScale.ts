/** Exports 1:1 PDFs, rasterises them with pdftoppm, and measures the lines in the pictures. */
import { execFileSync } from 'node:child_process';

import { PAPER_SIZES, type PaperSize } from '../../src/core/calibration/calibration';
import { createCircle, createPolygon } from '../../src/core/geometry/contour';
import { MM_PER_INCH, type LengthUnit } from '../../src/core/units';
import { createVectorPaths } from '../../src/core/vector/createVectorPaths';
import { exportVector } from '../../src/engine/formats/exportVector';
import { createNodeContext } from '../engine/createNodeContext';

const TOLERANCE_MM = 0.1;
const PIXELS_PER_MM = 20;
const HOLE_DIAMETER_MM = 40;
/** The height above the page's bottom edge at which only the check bar's three long ticks pass. */
const CHECK_BAR_ROW_MM = 12.4;
/** A page with several tiles has registration marks at this height. */
const REGISTRATION_ROW_MM = 31;

interface PlateCase {
  readonly projectName: string;
  readonly paperSize: PaperSize;
  readonly unit: LengthUnit;
  readonly widthMm: number;
  readonly heightMm: number;
}

interface GreyImage {
  readonly width: number;
  readonly height: number;
  readonly pixels: Uint8Array;
}

/** A rectangle with a central hole. The kerf and the clearance must not reach the PDF. */
async function exportPlate({ widthMm, heightMm, ...options }: PlateCase): Promise<Buffer> {
  const outline = createPolygon([
    { x: 0, y: 0 },
    { x: widthMm, y: 0 },
    { x: widthMm, y: heightMm },
    { x: 0, y: heightMm },
  ]);
  const hole = createCircle({ x: widthMm / 2, y: heightMm / 2 }, HOLE_DIAMETER_MM / 2);
  const file = await exportVector(
    {
      ...options,
      paths: createVectorPaths([outline, hole]),
      kerfMm: 1,
      fitClearanceMm: 1,
      formats: ['pdf'],
      isZipPack: false,
      isDxfLinesOnly: false,
    },
    createNodeContext(),
  );
  return Buffer.from(file.bytes);
}

function rasterizePage(pdf: Buffer, pageNumber: number): GreyImage {
  const options = ['-gray', '-r', PIXELS_PER_MM * MM_PER_INCH, '-f', pageNumber, '-l', pageNumber];
  const pgm = execFileSync('pdftoppm', [...options.map(String), '-'], {
    input: pdf,
    maxBuffer: Infinity,
  });
  const [, width, height] = pgm.toString('latin1', 0, 32).split(/\s+/).map(Number);
  return { width, height, pixels: pgm.subarray(pgm.length - width * height) };
}

/** Returns the centroid in mm of each run of ink in `values`. */
function findLineCenters(values: readonly number[]): number[] {
  const centers: number[] = [];
  let inkSum = 0;
  let momentSum = 0;
  [...values, 255].forEach((value, index) => {
    if (value < 255) {
      inkSum += 255 - value;
      momentSum += (255 - value) * (index + 0.5);
    } else if (inkSum > 0) {
      centers.push(momentSum / inkSum / PIXELS_PER_MM);
      inkSum = 0;
      momentSum = 0;
    }
  });
  return centers;
}

/** Returns the distances from the left edge of the lines that cross the row `heightMm` above the bottom. */
function scanRow({ width, height, pixels }: GreyImage, heightMm: number): number[] {
  const rowIndex = height - Math.round(heightMm * PIXELS_PER_MM);
  return findLineCenters([...pixels.subarray(rowIndex * width, (rowIndex + 1) * width)]);
}

/** Returns the heights above the bottom edge of the lines that cross the column at `xMm`. */
function scanColumn({ width, height, pixels }: GreyImage, xMm: number): number[] {
  const columnIndex = Math.round(xMm * PIXELS_PER_MM);
  return findLineCenters(
    Array.from(
      { length: height },
      (_, index) => pixels[(height - 1 - index) * width + columnIndex],
    ),
  );
}

function checkLength(name: string, actualMm: number, expectedMm: number): void {
  const isAccurate = Math.abs(actualMm - expectedMm) <= TOLERANCE_MM;
  console.log(
    `${isAccurate ? 'ok  ' : 'FAIL'} ${name}: ${actualMm.toFixed(3)} of ${expectedMm} mm`,
  );
  if (!isAccurate) {
    process.exitCode = 1;
  }
}

async function checkSinglePage(plate: PlateCase): Promise<void> {
  const { paperSize, widthMm, heightMm } = plate;
  const page = rasterizePage(await exportPlate(plate), 1);
  const ticks = scanRow(page, CHECK_BAR_ROW_MM);
  const [left, right] = scanRow(page, page.height / PIXELS_PER_MM / 2 + heightMm / 3);
  // This column passes the bar, the two edges and the dimension line, and no text.
  const [, bottom, top] = scanColumn(page, left + 5);
  const holeRow = scanRow(page, (bottom + top) / 2 + 0.3);
  checkLength(
    `${paperSize} page width`,
    page.width / PIXELS_PER_MM,
    PAPER_SIZES[paperSize].shortSideMm,
  );
  checkLength(`${paperSize} check bar`, ticks[2] - ticks[0], 100);
  checkLength(`${paperSize} part width`, right - left, widthMm);
  checkLength(`${paperSize} part height`, top - bottom, heightMm);
  checkLength(`${paperSize} hole diameter`, holeRow[3] - holeRow[1], HOLE_DIAMETER_MM);
}

/** Measures a plate across two portrait pages that are joined at their registration marks. */
async function checkTiles(plate: PlateCase): Promise<void> {
  const pdf = await exportPlate(plate);
  const [first, second] = [1, 2].map((pageNumber) => rasterizePage(pdf, pageNumber));
  // Each row starts and ends with the trim line.
  const [, , rightMark] = scanRow(first, REGISTRATION_ROW_MM);
  const [, leftMark] = scanRow(second, REGISTRATION_ROW_MM);
  const [, left] = scanRow(first, 100);
  const [, right] = scanRow(second, 100);
  checkLength('width across two tiles', rightMark - left + (right - leftMark), plate.widthMm);
}

async function checkPrintedName(plate: PlateCase): Promise<void> {
  const text = execFileSync('pdftotext', ['-', '-'], {
    input: await exportPlate(plate),
    encoding: 'utf8',
  });
  const isPrinted = text.includes(plate.projectName);
  console.log(`${isPrinted ? 'ok  ' : 'FAIL'} the page has the text "${plate.projectName}"`);
  if (!isPrinted) {
    process.exitCode = 1;
  }
}

async function checkPdfScale(): Promise<void> {
  const plate = { widthMm: 150.3, heightMm: 120.7 };
  await checkSinglePage({ ...plate, projectName: 'Träger', paperSize: 'a4', unit: 'mm' });
  await checkSinglePage({ ...plate, projectName: 'حامل 金具', paperSize: 'letter', unit: 'in' });
  await checkPrintedName({ ...plate, projectName: 'Фланец Işık', paperSize: 'a4', unit: 'mm' });
  const largePlate = { widthMm: 320.4, heightMm: 210 };
  await checkTiles({ ...largePlate, projectName: 'Panel', paperSize: 'a4', unit: 'mm' });
}

void checkPdfScale();
