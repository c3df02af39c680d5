/** Traces the rendered photos and fails when fewer of them succeed, or are precise, than before. */
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { type } from 'arktype';

import { runProgram } from './runProgram';

const PHOTO_DIRECTORY = '../shared/photos/synthetic';
const SCORER_PATH = '../shared/tools/score_traces.py';
/** The counts in docs/tracing.md. Raise both together with that table. */
const MIN_SUCCESS_COUNT = 35;
const MIN_PRECISE_COUNT = 34;

const scoreSchema = type({ summary: 'string', total: { success: 'number', precise: 'number' } });

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'photo-cad-traces-'));
try {
  runProgram('npm', ['run', '-s', 'bench:trace', '--', PHOTO_DIRECTORY, outputDirectory]);
  const scoreText = runProgram(
    '/usr/bin/python3',
    [SCORER_PATH, PHOTO_DIRECTORY, outputDirectory, '--json'],
    'pipe',
  );
  const { summary, total } = scoreSchema.assert(JSON.parse(scoreText));
  console.log(summary);
  if (total.success < MIN_SUCCESS_COUNT || total.precise < MIN_PRECISE_COUNT) {
    throw new Error(
      `Expected at least ${MIN_SUCCESS_COUNT} successful and ${MIN_PRECISE_COUNT} precise traces, received ${total.success} and ${total.precise}`,
    );
  }
} finally {
  rmSync(outputDirectory, { recursive: true });
}
