// An in-memory expo-file-system, with the parts that the device services use.
export const fileContents = new Map();
export const modificationTimes = new Map();

const joinUri = (parts) => parts.map((part) => part.uri ?? part).join('/');

export const Paths = { document: { uri: 'file:///document' }, cache: { uri: 'file:///cache' } };

export class Directory {
  constructor(...parts) {
    this.uri = joinUri(parts);
  }
  get exists() {
    return this.list().length > 0;
  }
  create() {}
  list() {
    return [...fileContents.keys()].filter((uri) => uri.startsWith(`${this.uri}/`)).map((uri) => new File(uri));
  }
  delete() {
    this.list().forEach((file) => file.delete());
  }
}

export class File {
  static createDownloadTask = jest.fn((url, file) => ({ downloadAsync: async () => file.write(url) }));

  constructor(...parts) {
    this.uri = joinUri(parts);
    this.name = this.uri.split('/').at(-1);
    this.extension = /\.\w+$/.exec(this.name)?.[0] ?? '';
  }
  get exists() {
    return fileContents.has(this.uri);
  }
  get size() {
    return fileContents.get(this.uri).length;
  }
  get lastModified() {
    return modificationTimes.get(this.uri) ?? null;
  }
  async text() {
    return fileContents.get(this.uri);
  }
  write(content) {
    fileContents.set(this.uri, content);
  }
  delete() {
    if (!fileContents.delete(this.uri)) throw new Error(`"${this.uri}" does not exist.`);
  }
  async copy(target) {
    target.write(fileContents.get(this.uri));
  }
  async move(target) {
    this.moveSync(target);
  }
  moveSync(target, options) {
    if (target.exists && !options?.overwrite) throw new Error(`"${target.uri}" exists.`);
    target.write(fileContents.get(this.uri));
    this.delete();
  }
  open() {
    const handle = {
      offset: 0,
      close: () => undefined,
      readBytes: (length) => fileContents.get(this.uri).subarray(handle.offset, handle.offset + length),
    };
    return handle;
  }
}
