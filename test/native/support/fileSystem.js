// expo-file-system in memory, as far as the app uses it.

/** Bytes by URI. */
export const disk = new Map();

const writeTimes = new Map();

export const Paths = { document: { uri: 'file:///document' }, cache: { uri: 'file:///cache' } };

class Entry {
  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join('/');
    this.name = this.uri.split('/').at(-1);
  }

  get contents() {
    return [...disk.keys()].filter((uri) => `${uri}/`.startsWith(`${this.uri}/`));
  }

  get exists() {
    return this.contents.length > 0;
  }

  create() {}

  delete() {
    this.contents.forEach((uri) => disk.delete(uri));
  }
}

export class File extends Entry {
  get size() {
    return disk.get(this.uri).length;
  }

  get lastModified() {
    return writeTimes.get(this.uri);
  }

  async bytes() {
    return disk.get(this.uri);
  }

  async text() {
    return disk.get(this.uri);
  }

  write(bytes) {
    disk.set(this.uri, bytes);
    writeTimes.set(this.uri, Date.now());
  }

  moveSync(target) {
    target.write(disk.get(this.uri));
    this.delete();
  }
}

export class Directory extends Entry {
  list() {
    const names = this.contents.map((uri) => uri.slice(this.uri.length + 1).split('/')[0]);
    return [...new Set(names)].map((name) =>
      disk.has(`${this.uri}/${name}`) ? new File(this, name) : new Directory(this, name),
    );
  }
}
