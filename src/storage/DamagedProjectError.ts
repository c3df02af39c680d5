/** A stored record of one project is missing or invalid. Other projects are unaffected. */
export class DamagedProjectError extends Error {
  override readonly name = 'DamagedProjectError';
}

/** Runs `parse` over stored data, and reports any failure as a `DamagedProjectError`. */
export function parseStoredRecord<Value>(projectId: string, parse: () => Value): Value {
  try {
    return parse();
  } catch (cause) {
    throw new DamagedProjectError(`Project ${projectId} has an invalid record`, { cause });
  }
}
