import type { FileReference, FileStore, TextFile } from '@/adapters/adapters';

export class FakeFileStore implements FileStore {
  readonly documents = new Map<string, string>();
  /** The cached copies of shared files. */
  sharedFiles: { name: string; text: string }[] = [];
  isFull = false;
  private readonly contentsByUri = new Map<string, string | Uint8Array>();
  private pickedFile: FileReference | null = null;

  /** Sets the file that the picker returns. Until then, the picker is cancelled. */
  setPickedFile(name: string, content: string | Uint8Array, byteCount?: number): void {
    this.pickedFile = this.createReference(name, content, byteCount);
  }

  pickFile = async (): Promise<FileReference | null> => this.pickedFile;

  async readBytes({ uri }: FileReference): Promise<Uint8Array> {
    return new Uint8Array(Buffer.from(this.contentsByUri.get(uri) ?? ''));
  }

  async readText(file: FileReference): Promise<string> {
    return Buffer.from(await this.readBytes(file)).toString();
  }

  async shareFile(file: TextFile): Promise<void> {
    this.assertFreeSpace(file.name);
    this.sharedFiles.push({ name: file.name, text: file.chunks.join('') });
  }

  async findDocument(name: string): Promise<FileReference | null> {
    const text = this.documents.get(name);
    return text === undefined ? null : this.createReference(name, text);
  }

  async writeDocument(name: string, chunks: string[]): Promise<void> {
    this.assertFreeSpace(name);
    this.documents.set(name, chunks.join(''));
  }

  async renameDocument(name: string, newName: string): Promise<void> {
    const text = this.documents.get(name);
    if (text === undefined) throw new Error(`No document with name=${name}`);
    this.documents.delete(name);
    this.documents.set(newName, text);
  }

  async deleteDocument(name: string): Promise<void> {
    this.documents.delete(name);
  }

  async deleteCachedFiles(): Promise<void> {
    this.sharedFiles = [];
  }

  private createReference(
    name: string,
    content: string | Uint8Array,
    byteCount = Buffer.byteLength(content),
  ): FileReference {
    const uri = `file:///${this.contentsByUri.size}`;
    this.contentsByUri.set(uri, content);
    return { uri, name, byteCount };
  }

  private assertFreeSpace(name: string): void {
    if (this.isFull) throw new Error(`No free space to write name=${name}`);
  }
}
