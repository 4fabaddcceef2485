import {execFileSync} from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import {findBundleFaults} from './bundles/BundleFaults.js';
import {runCommand} from './support/Command.js';
import {inProject} from './support/Paths.js';

const FOLDER = inProject('build/bundles');
const HERMESC = inProject(
  'node_modules/hermes-compiler/hermesc',
  {darwin: 'osx-bin', linux: 'linux64-bin', win32: 'win64-bin'}[process.platform],
  'hermesc',
);

const run = (command, args) => execFileSync(command, args.flat(), {stdio: ['ignore', 'ignore', 'inherit']});

/** Makes a release's JavaScript bundle, and returns the files that went into it. */
function makeBundle(system, bundle) {
  const sourceMap = `${bundle}.map`;
  run(process.execPath, [
    ['node_modules/react-native/cli.js', 'bundle', '--platform', system, '--entry-file', 'index.js'],
    ['--dev', 'false', '--minify', 'false', '--bundle-output', bundle, '--sourcemap-output', sourceMap],
  ]);
  const {sources} = JSON.parse(fs.readFileSync(sourceMap, 'utf8'));
  return sources.map((file) => path.relative('.', file).replaceAll(path.sep, '/'));
}

runCommand(() => {
  fs.mkdirSync(FOLDER, {recursive: true});
  for (const system of ['ios', 'android']) {
    const [bundle, bytecode] = ['jsbundle', 'hbc'].map((ending) => path.join(FOLDER, `${system}.${ending}`));
    const files = makeBundle(system, bundle);
    const faults = findBundleFaults(files);
    if (faults.length > 0) {
      throw new Error([`The ${system} bundle is not fit for a phone:`, ...faults].join('\n  '));
    }
    run(HERMESC, ['-w', '-O', '-emit-binary', '-out', bytecode, bundle]);
    console.log(`${system}: ${files.length} files, ${(fs.statSync(bytecode).size / 1e6).toFixed(1)} MB of bytecode`);
  }
});
