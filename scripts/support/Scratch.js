import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

/** A temporary folder: `file(name)` gives a fresh path inside it, and `remove()` deletes it all. */
export function createScratch() {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'medical-coding-study-'));
  let count = 0;
  return {
    file: (name) => path.join(folder, `${++count}-${name}`),
    remove: () => fs.rmSync(folder, {recursive: true, force: true}),
  };
}
