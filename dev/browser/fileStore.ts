import type { FileReference, FileStore, TextFile } from '@/adapters/adapters';

function createReference(name: string, blob: Blob): FileReference {
  return { uri: URL.createObjectURL(blob), name, byteCount: blob.size };
}

function pickFile(): Promise<FileReference | null> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file' });
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const file = input.files?.[0];
      resolve(file ? createReference(file.name, file) : null);
    };
    input.click();
  });
}

async function downloadFile({ name, mimeType, chunks }: TextFile): Promise<void> {
  const href = URL.createObjectURL(new Blob(chunks, { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  URL.revokeObjectURL(href);
}

/** Shares by downloading, and keeps documents in the browser's Cache Storage. */
export function createBrowserFileStore(namespace: string): FileStore {
  return {
    pickFile,
    shareFile: downloadFile,
    readText: async ({ uri }) => (await fetch(uri)).text(),
    readBytes: async ({ uri }) => new Uint8Array(await (await fetch(uri)).arrayBuffer()),

    async findDocument(name) {
      const response = await caches.match(name, { cacheName: namespace });
      return response ? createReference(name, await response.blob()) : null;
    },

    async writeDocument(name, chunks) {
      const cache = await caches.open(namespace);
      await cache.put(name, new Response(new Blob(chunks)));
    },

    async renameDocument(name, newName) {
      const cache = await caches.open(namespace);
      const response = await cache.match(name);
      if (response === undefined) throw new Error(`No document with name=${name}`);
      await cache.put(newName, response);
      await cache.delete(name);
    },

    async deleteDocument(name) {
      const cache = await caches.open(namespace);
      await cache.delete(name);
    },

    async deleteCachedFiles() {
      // A browser keeps no copy of a downloaded or picked file.
    },
  };
}
