import type { EngineMethod } from '../../src/engine/protocol/engineApi';
import type { MemoryFileStore } from '../MemoryFileStore';
import type { SqlJsDatabase } from '../SqlJsDatabase';

export type EngineFault = 'failing' | 'stalled';

declare global {
  interface Window {
    setDatabaseUnreadable: (isUnreadable: boolean) => void;
    /** From now on, a query whose SQL contains `sqlText` never returns. */
    stallQueries: (sqlText: string) => void;
    /** Changes stored rows without notifying the app. */
    runSql: (sql: string) => Promise<void>;
    /** Empties every stored file whose name ends in `.${extension}`. */
    damageFiles: (extension: string) => Promise<void>;
    /** Applies `fault` to every call of `method`. Null ends it and sends the stalled messages. */
    setEngineFault: (method: EngineMethod, fault: EngineFault | null) => void;
  }
}

type MessageSender = (message: string) => void;

export function exposeStorageFaults(database: SqlJsDatabase, files: MemoryFileStore): void {
  window.setDatabaseUnreadable = (isUnreadable) => {
    database.isUnreadable = isUnreadable;
  };
  window.stallQueries = (sqlText) => {
    database.stalledSqlText = sqlText;
  };
  window.runSql = (sql) => database.runTransaction([{ sql }]);
  window.damageFiles = async (extension) => {
    const paths = files.listPaths().filter((path) => path.endsWith(`.${extension}`));
    await Promise.all(paths.map((path) => files.writeFile(path, '')));
  };
}

/** Returns a function that wraps the sender of an engine connection with the faults that are set. */
export function exposeEngineFaults(): (sendMessage: MessageSender) => MessageSender {
  const faults = new Map<EngineMethod, EngineFault | null>();
  const stalledSends: (() => void)[] = [];

  window.setEngineFault = (method, fault) => {
    faults.set(method, fault);
    stalledSends.splice(0).forEach((send) => send());
  };

  return (sendMessage) =>
    function sendWithFault(message) {
      const [method, fault] = [...faults].find(([name]) => message.includes(`"${name}"`)) ?? [];
      // Later messages wait too, because a long call spans several frames.
      if (fault === 'stalled' || stalledSends.length > 0) {
        stalledSends.push(() => sendWithFault(message));
      } else {
        // The engine rejects a method that it lacks with an `internal` error.
        sendMessage(fault === 'failing' ? message.replace(`"${method}"`, '"missing"') : message);
      }
    };
}
