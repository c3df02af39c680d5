export type BackupProblem = 'notABackup' | 'damaged' | 'newerVersion' | 'tooLarge';

/** A backup cannot be written or restored, for a reason that a screen explains. */
export class BackupError extends Error {
  override readonly name = 'BackupError';

  constructor(
    readonly problem: BackupProblem,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}
