/**
 * An in-memory FileStore with a phone's failure modes: `write` is in place, `move` deletes its
 * target first, and `remove` deletes a directory one file at a time.
 */
export class MemoryFiles {
  isFull = false;
  readCount = 0;
  /** The number of further mutations that succeed before a simulated crash. */
  mutationsUntilCrash = Infinity;
  hasCrashed = false;

  constructor(entries = []) {
    this.entries = new Map(entries);
  }

  /** The same content after a restart, with no fault injected. */
  clone() {
    return new MemoryFiles(this.entries);
  }

  findPaths(pattern) {
    return [...this.entries.keys()].filter((path) => pattern.test(path)).sort();
  }

  applyMutation(mutation) {
    this.hasCrashed ||= this.mutationsUntilCrash-- <= 0;
    if (this.hasCrashed) throw new Error('Simulated crash.');
    mutation();
  }

  async read(path) {
    this.readCount++;
    return this.entries.get(path) ?? null;
  }

  async write(path, text) {
    this.applyMutation(() => this.entries.set(path, ''));
    if (this.isFull) throw new Error('ENOSPC: no space left on device');
    this.applyMutation(() => this.entries.set(path, text.slice(0, -1)));
    this.applyMutation(() => this.entries.set(path, text));
  }

  async move(from, to) {
    this.applyMutation(() => this.entries.delete(to));
    this.applyMutation(() => this.entries.set(to, this.entries.get(from)).delete(from));
  }

  async remove(path) {
    for (const key of [...this.entries.keys()]) {
      if (key === path || key.startsWith(`${path}/`))
        this.applyMutation(() => this.entries.delete(key));
    }
  }

  async list(path) {
    const prefix = path === '' ? '' : `${path}/`;
    const paths = [...this.entries.keys()].filter((key) => key.startsWith(prefix));
    return [...new Set(paths.map((key) => key.slice(prefix.length).split('/')[0]))];
  }
}
