import {execFileSync} from 'node:child_process';

export default function buildBundledDatabase() {
  execFileSync(process.execPath, ['scripts/BuildDatabase.js'], {stdio: 'inherit'});
}
