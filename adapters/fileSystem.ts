import { Directory, type File } from 'expo-file-system';

export function ensureDirectory(parent: Directory, name: string): Directory {
  const directory = new Directory(parent, name);
  directory.create({ idempotent: true, intermediates: true });
  return directory;
}

export function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}
