import fs from 'node:fs';
import path from 'node:path';
import {buildDatabaseFile, sha256, writeWhole} from './DatabaseFile.js';
import {BUNDLED_CONTENTS, BUNDLED_DATABASE, inProject} from './Paths.js';

const INPUT_FOLDERS = ['json', 'database', 'js/codes', 'js/datasets', 'js/storage', 'scripts/support'];

function inputsFingerprint() {
  const files = INPUT_FOLDERS.flatMap((folder) =>
    fs.readdirSync(inProject(folder), {recursive: true, withFileTypes: true}).filter((entry) => entry.isFile()),
  );
  return sha256(files.map((file) => sha256(fs.readFileSync(path.join(file.parentPath, file.name)))).join());
}

const isBuiltFrom = (fingerprint) =>
  [BUNDLED_DATABASE, BUNDLED_CONTENTS].every((file) => fs.existsSync(file)) &&
  JSON.parse(fs.readFileSync(BUNDLED_CONTENTS, 'utf8')).fingerprint === fingerprint;

/** Builds the database that ships inside the app, unless nothing that it is made from has changed. */
export async function ensureBundledDatabase() {
  const fingerprint = inputsFingerprint();
  if (!isBuiltFrom(fingerprint)) {
    const contents = await buildDatabaseFile(BUNDLED_DATABASE);
    await writeWhole(BUNDLED_CONTENTS, (draft) => fs.writeFileSync(draft, JSON.stringify({...contents, fingerprint})));
  }
  return BUNDLED_DATABASE;
}
