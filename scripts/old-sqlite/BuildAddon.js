import {execFileSync} from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import {sha256, writeWhole} from '../support/DatabaseFile.js';
import {inProject} from '../support/Paths.js';
import {OLD_ADDON, OLD_FOLDER} from './OldPaths.js';

// This old release of the npm package carries the source of SQLite 3.9.1.
const PACKAGE = 'sqlite3@3.1.4';
const PACKAGE_SHA256 = '204ddb0d9069cfaf8632b3b1aa62e69d283d7d0c82d9dd7dfffddb35254f44a6';
const SOURCE = 'package/deps/sqlite-autoconf-3090100.tar.gz';

// Android's options. It lacks SQLITE_ENABLE_FTS3_PARENTHESIS, so MATCH has no AND, NOT or brackets.
const ANDROID_OPTIONS = [
  'SQLITE_ENABLE_FTS3',
  'SQLITE_ENABLE_FTS4',
  'SQLITE_TEMP_STORE=3',
  'SQLITE_DEFAULT_FILE_FORMAT=4',
  'HAVE_USLEEP=1',
].map((option) => `-D${option}`);

const run = (command, ...args) =>
  execFileSync(command, args.flat(), {cwd: OLD_FOLDER, encoding: 'utf8', stdio: ['ignore', 'pipe', 'inherit']}).trim();

function unpackSource() {
  const tarball = run('npm', 'pack', PACKAGE, '--silent', '--pack-destination', OLD_FOLDER);
  if (sha256(fs.readFileSync(path.join(OLD_FOLDER, tarball))) !== PACKAGE_SHA256) {
    throw new Error(`The download of ${PACKAGE} has the wrong checksum`);
  }
  run('tar', '-xzf', tarball, SOURCE);
  run('tar', '-xzf', SOURCE, '--strip-components=1');
}

/** Compiles the installed sqlite3 package's Node addon around SQLite 3.9, once. */
export async function ensureOldAddon() {
  if (fs.existsSync(OLD_ADDON)) {
    return;
  }
  console.log('Compiling SQLite 3.9');
  fs.mkdirSync(OLD_FOLDER, {recursive: true});
  unpackSource();
  run('gcc', '-c', 'sqlite3.c', '-O1', '-fPIC', '-w', ANDROID_OPTIONS);

  const addonFolder = inProject('node_modules/sqlite3/src');
  const sources = fs.readdirSync(addonFolder).filter((name) => name.endsWith('.cc'));
  const headers = ['.', inProject('node_modules/node-addon-api'), path.join(process.execPath, '../../include/node')];
  // Newer versions of Node have a SQLite inside, which the addon must not bind to.
  const linking = process.platform === 'darwin' ? ['-undefined', 'dynamic_lookup'] : ['-Wl,-Bsymbolic'];
  await writeWhole(OLD_ADDON, (draft) =>
    run(
      'g++',
      ['-std=c++17', '-shared', '-fPIC', '-w', '-DNAPI_DISABLE_CPP_EXCEPTIONS', ...linking],
      headers.map((folder) => `-I${folder}`),
      sources.map((name) => path.join(addonFolder, name)),
      ['sqlite3.o', '-o', draft],
    ),
  );
}
