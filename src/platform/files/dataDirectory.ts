import { Directory, Paths } from 'expo-file-system';

/** Returns the directory of the database and of every project file. iOS moves it on an update. */
export function getDataDirectory(): Directory {
  return new Directory(Paths.document, 'data');
}
