import fs from 'node:fs';
import {parseSync, traverse} from '@babel/core';

/** Walks a source file with a Babel visitor. */
export function visitSource(file, visitor) {
  const options = {configFile: false, babelrc: false, parserOpts: {plugins: ['jsx']}};
  traverse(parseSync(fs.readFileSync(file, 'utf8'), options), visitor);
}
