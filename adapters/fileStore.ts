import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileStore } from './adapters';
import { deleteIfExists, ensureDirectory } from './fileSystem';

/** The cache subdirectory into which expo-document-picker copies a picked file. */
const PICKER_DIRECTORY_NAME = 'DocumentPicker';
const UTI_BY_MIME_TYPE = { 'application/json': 'public.json', 'text/plain': 'public.plain-text' };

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

    async shareFile({ name, mimeType, text }) {
      // The file stays in the cache, because the receiving app may read it after this resolves.
      const file = new File(ensureDirectory(Paths.cache, namespace), name);
      file.write(text);
      await shareAsync(file.uri, { mimeType, UTI: UTI_BY_MIME_TYPE[mimeType] });
    },

    async findDocument(name) {
      const file = getDocument(name);
      return file.exists ? { uri: file.uri, name, byteCount: file.size } : null;
    },

    writeDocument: async (name, text) => getDocument(name).write(text),

    renameDocument: async (name, newName) =>
      getDocument(name).move(getDocument(newName), { overwrite: true }),

    deleteDocument: async (name) => deleteIfExists(getDocument(name)),

    async deleteCachedFiles() {
      deleteIfExists(new Directory(Paths.cache, namespace));
      deleteIfExists(new Directory(Paths.cache, PICKER_DIRECTORY_NAME));
    },
  };
}
