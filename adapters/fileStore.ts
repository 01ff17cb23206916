import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileStore } from './adapters';
import { deleteIfExists, ensureDirectory } from './fileSystem';

/** The cache subdirectory into which expo-document-picker copies a picked file. */
const PICKER_DIRECTORY_NAME = 'DocumentPicker';
const UTI_BY_MIME_TYPE = { 'application/json': 'public.json', 'text/plain': 'public.plain-text' };

/** Uses a handle, because on iOS `write` with `append` raises a native exception on a full disk. */
function writeChunks(file: File, chunks: string[]): void {
  file.create({ overwrite: true });
  const handle = file.open();
  try {
    for (const chunk of chunks) handle.writeBytes(new TextEncoder().encode(chunk));
  } finally {
    handle.close();
  }
}

export function createFileStore(namespace: string): FileStore {
  const getDocument = (name: string): File =>
    new File(ensureDirectory(Paths.document, namespace), name);

  return {
    async pickFile() {
      // Android can label a .json file application/octet-stream, which a type filter would
      // disable. Callers accept a file by its content.
      const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
      const asset = assets?.[0];
      if (asset === undefined) return null;
      // The picker's own `size` can be null.
      return { uri: asset.uri, name: asset.name, byteCount: new File(asset.uri).size };
    },

    readText: async ({ uri }) => new File(uri).text(),

    readBytes: async ({ uri }) => new File(uri).bytes(),

    async shareFile({ name, mimeType, chunks }) {
      // The file stays in the cache, because the receiving app may read it after this resolves.
      const file = new File(ensureDirectory(Paths.cache, namespace), name);
      writeChunks(file, chunks);
      await shareAsync(file.uri, { mimeType, UTI: UTI_BY_MIME_TYPE[mimeType] });
    },

    async findDocument(name) {
      const file = getDocument(name);
      return file.exists ? { uri: file.uri, name, byteCount: file.size } : null;
    },

    writeDocument: async (name, chunks) => writeChunks(getDocument(name), chunks),

    renameDocument: async (name, newName) =>
      getDocument(name).move(getDocument(newName), { overwrite: true }),

    deleteDocument: async (name) => deleteIfExists(getDocument(name)),

    async deleteCachedFiles() {
      deleteIfExists(new Directory(Paths.cache, namespace));
      deleteIfExists(new Directory(Paths.cache, PICKER_DIRECTORY_NAME));
    },
  };
}
