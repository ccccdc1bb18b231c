import { existsSync, mkdirSync, mkdtempSync, renameSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

class Entry {
  uri: string;

  constructor(...segments: (string | Entry)[]) {
    this.uri = path.join(
      ...segments.map((segment) => (typeof segment === 'string' ? segment : segment.uri)),
    );
  }

  get exists() {
    return existsSync(this.uri);
  }
}

class Directory extends Entry {
  create() {
    mkdirSync(this.uri, { recursive: true });
  }

  /** Throws for a missing directory, as the native module does. */
  delete() {
    rmSync(this.uri, { recursive: true });
  }
}

class File extends Entry {
  static createDownloadTask = jest.fn();
  get extension() {
    return path.extname(this.uri);
  }

  /** Null for a non-ASCII name, as on Android. */
  get type() {
    return /\/\w+\.pdf$/.test(this.uri) ? 'application/pdf' : null;
  }

  get size() {
    return statSync(this.uri).size;
  }

  get contentUri() {
    return `content://raseef${this.uri}`;
  }

  get parentDirectory() {
    return new Directory(path.dirname(this.uri));
  }

  async move(destination: File) {
    renameSync(this.uri, destination.uri);
    this.uri = destination.uri;
  }
}

/** The part of expo-file-system that the app uses, over a temporary directory. */
export function createFileSystemDouble() {
  const root = mkdtempSync(path.join(tmpdir(), 'raseef-files-'));
  return {
    Directory,
    File,
    Paths: {
      root,
      document: new Directory(root, 'documents'),
      cache: new Directory(root, 'cache'),
      availableDiskSpace: null,
    },
  };
}
