/** Runs the jobs in bench/jobs and opens every exported file in independent programs. */
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { runProgram } from './runProgram';

const CHECKER_PATH = '../shared/tools/check_exports.py';

/** The benchmark continues after a failed job, which leaves the checker no file to reject. */
function assertJobsSucceeded(outputDirectory: string): void {
  const failedReports = readdirSync(outputDirectory)
    .filter((fileName) => fileName.endsWith('.report.json'))
    .filter(
      (fileName) =>
        'error' in JSON.parse(readFileSync(path.join(outputDirectory, fileName), 'utf8')),
    );
  if (failedReports.length > 0) {
    throw new Error(`Export jobs failed: ${failedReports.join(', ')}`);
  }
}

/** Jobs whose name starts with `open-` contain open paths, which are a fault in any other file. */
function checkFiles(outputDirectory: string): void {
  const fileNames = readdirSync(outputDirectory).filter((fileName) => !fileName.endsWith('.json'));
  for (const allowsOpenContours of [false, true]) {
    runProgram('/usr/bin/python3', [
      CHECKER_PATH,
      ...(allowsOpenContours ? ['--allow-open-contours'] : []),
      ...fileNames
        .filter((fileName) => fileName.startsWith('open-') === allowsOpenContours)
        .map((fileName) => path.join(outputDirectory, fileName)),
    ]);
  }
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'photo-cad-exports-'));
try {
  runProgram('npm', ['run', '-s', 'bench:export', '--', 'bench/jobs', outputDirectory]);
  assertJobsSucceeded(outputDirectory);
  checkFiles(outputDirectory);
} finally {
  rmSync(outputDirectory, { recursive: true });
}
