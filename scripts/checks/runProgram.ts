import { execFileSync } from 'node:child_process';
import path from 'node:path';

const PROJECT_DIRECTORY = path.join(__dirname, '..', '..');

/**
 * Runs `program` in the project directory, and throws on a non-zero exit status. Returns its
 * standard output when `stdout` is 'pipe', otherwise an empty string.
 */
export function runProgram(
  program: string,
  programArguments: readonly string[],
  stdout: 'inherit' | 'pipe' = 'inherit',
): string {
  const output: string | null = execFileSync(program, programArguments, {
    cwd: PROJECT_DIRECTORY,
    encoding: 'utf8',
    stdio: ['ignore', stdout, 'inherit'],
  });
  return output ?? '';
}
