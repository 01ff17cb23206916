// An in-memory expo-file-system. Like the native module, it throws on a missing file and refuses
// to overwrite without the option.
type PathSegment = string | { uri: string };

const contentsByUri = new Map<string, string>();

class Entry {
  uri: string;

  constructor(...segments: PathSegment[]) {
    this.uri = segments
      .map((segment) => (typeof segment === 'string' ? segment : segment.uri))
      .join('/');
  }

  get name(): string {
    return this.uri.slice(this.uri.lastIndexOf('/') + 1);
  }

  get exists(): boolean {
    return this.findUris().length > 0;
  }

  delete(): void {
    if (!this.exists) throw new Error(`No entry at uri=${this.uri}`);
    for (const uri of this.findUris()) contentsByUri.delete(uri);
  }

  protected findUris(): string[] {
    return [...contentsByUri.keys()].filter((uri) => `${uri}/`.startsWith(`${this.uri}/`));
  }
}

export class File extends Entry {
  get size(): number {
    return contentsByUri.get(this.uri)?.length ?? 0;
  }

  create({ overwrite = false } = {}): void {
    if (this.exists && !overwrite) throw new Error(`A file exists at uri=${this.uri}`);
    contentsByUri.set(this.uri, '');
  }

  open(): { writeBytes: (bytes: Uint8Array) => void; close: () => void } {
    return {
      writeBytes: (bytes) =>
        contentsByUri.set(this.uri, this.textSync() + Buffer.from(bytes).toString()),
      close: jest.fn(),
    };
  }

  textSync(): string {
    const text = contentsByUri.get(this.uri);
    if (text === undefined) throw new Error(`No file at uri=${this.uri}`);
    return text;
  }

  copy(destination: File, options = {}): void {
    const text = this.textSync();
    destination.create(options);
    contentsByUri.set(destination.uri, text);
  }

  move(destination: File, options = {}): void {
    this.copy(destination, options);
    this.delete();
  }

  rename(newName: string): void {
    this.move(new File(this.uri.slice(0, -this.name.length) + newName));
  }
}

export class Directory extends Entry {
  create(): void {
    // A directory exists implicitly, as the prefix of its files.
  }

  list(): File[] {
    return this.findUris().map((uri) => new File(uri));
  }
}

export const Paths = { document: new Directory('document'), cache: new Directory('cache') };

export function setFiles(files: Record<string, string>): void {
  contentsByUri.clear();
  for (const [uri, text] of Object.entries(files)) contentsByUri.set(uri, text);
}

export function getFiles(): Record<string, string> {
  return Object.fromEntries(contentsByUri);
}
