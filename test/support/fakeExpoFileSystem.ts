/** Stands in for expo-file-system, with the sync and async split and the errors of its native modules. */
export const fakeDisk = { files: new Map<string, Buffer>(), directories: new Set<string>() };

export const Paths = { document: 'file:///documents', cache: 'file:///cache' };
export const FileMode = { ReadOnly: 'r', WriteOnly: 'w' };

class Entry {
  uri: string;

  constructor(...parts: string[]) {
    this.uri = parts.join('/');
  }

  get name() {
    return this.uri.replace(/^.*\//, '');
  }
}

class FakeDirectory extends Entry {
  get exists() {
    return fakeDisk.directories.has(this.uri);
  }

  create({ idempotent = false } = {}) {
    if (this.exists && !idempotent) throw new Error(`directory exists: ${this.uri}`);
    fakeDisk.directories.add(this.uri);
  }

  list() {
    return [...fakeDisk.files.keys()]
      .map((uri) => new FakeFile(uri))
      .filter((file) => file.parentDirectory.uri === this.uri);
  }
}

class FakeFile extends Entry {
  get exists() {
    return fakeDisk.files.has(this.uri);
  }

  get size() {
    return fakeDisk.files.get(this.uri)?.length ?? 0;
  }

  get parentDirectory() {
    return new FakeDirectory(this.uri.replace(/\/[^/]*$/, ''));
  }

  create({ intermediates = false, overwrite = false } = {}) {
    if (intermediates) this.parentDirectory.create({ idempotent: true });
    if (!this.parentDirectory.exists || (this.exists && !overwrite)) {
      throw new Error(`cannot create ${this.uri}`);
    }
    fakeDisk.files.set(this.uri, Buffer.alloc(0));
  }

  write(content: string, { encoding }: { encoding: BufferEncoding }) {
    fakeDisk.files.set(this.uri, Buffer.from(content, encoding));
  }

  textSync() {
    return fakeDisk.files.get(this.uri)!.toString();
  }

  async base64() {
    return fakeDisk.files.get(this.uri)!.toString('base64');
  }

  delete() {
    if (!fakeDisk.files.delete(this.uri)) throw new Error(`cannot delete missing file ${this.uri}`);
  }

  async move(target: FakeFile, { overwrite = false } = {}) {
    await Promise.resolve();
    target.create({ overwrite });
    fakeDisk.files.set(target.uri, fakeDisk.files.get(this.uri)!);
    this.delete();
    this.uri = target.uri;
  }
}

export { FakeDirectory as Directory, FakeFile as File };

export function addCacheFile(name: string, content: string) {
  const uri = `${Paths.cache}/${name}`;
  fakeDisk.files.set(uri, Buffer.from(content));
  return { uri };
}
