// An in-memory expo-file-system that throws where the native implementations do.

export const fileContents = new Map();
const directoryUris = new Set();

export const Paths = { cache: { uri: 'file:///cache' }, document: { uri: 'file:///document' } };
export const FileMode = { ReadOnly: 'r' };

export const JPEG_CONTENT = '\xff\xd8\xff\xe0 image';
export const PNG_CONTENT = '\x89PNG\r\n\x1a\n image';
export const PDF_CONTENT = '%PDF-1.7 document';

export function resetFileSystem() {
  fileContents.clear();
  directoryUris.clear();
  directoryUris.add(Paths.cache.uri).add(Paths.document.uri);
}

const joinUri = (segments) => segments.map((segment) => segment.uri ?? segment).join('/');

function assertExists(entry) {
  if (!entry.exists) throw new Error(`${entry.uri} does not exist`);
}

export class File {
  constructor(...segments) {
    this.uri = joinUri(segments);
  }

  get name() {
    return this.uri.split('/').at(-1);
  }

  get parentDirectory() {
    return new Directory(this.uri.slice(0, this.uri.lastIndexOf('/')));
  }

  get exists() {
    return fileContents.has(this.uri);
  }

  get size() {
    return fileContents.get(this.uri)?.length ?? 0;
  }

  open() {
    assertExists(this);
    const bytes = [...fileContents.get(this.uri)].map((character) => character.charCodeAt(0));
    return { readBytes: (length) => Uint8Array.from(bytes.slice(0, length)), close() {} };
  }

  write(content) {
    assertExists(this.parentDirectory);
    fileContents.set(this.uri, content);
  }

  delete() {
    assertExists(this);
    fileContents.delete(this.uri);
  }

  async copy(destination, { overwrite } = {}) {
    assertExists(this);
    if (destination.exists && !overwrite) throw new Error(`${destination.uri} already exists`);
    destination.write(fileContents.get(this.uri));
  }

  async move(destination, options) {
    await this.copy(destination, options);
    this.delete();
    this.uri = destination.uri;
  }
}

export class Directory {
  constructor(...segments) {
    this.uri = joinUri(segments);
  }

  get exists() {
    return directoryUris.has(this.uri);
  }

  create({ idempotent } = {}) {
    if (this.exists && !idempotent) throw new Error(`${this.uri} already exists`);
    directoryUris.add(this.uri);
  }

  list() {
    assertExists(this);
    return [...fileContents.keys()]
      .filter((uri) => uri.startsWith(`${this.uri}/`))
      .map((uri) => new File(uri));
  }

  delete() {
    this.list().forEach((file) => file.delete());
    directoryUris.delete(this.uri);
  }
}
