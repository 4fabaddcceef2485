import fs from 'node:fs';
import {inProject} from '../../../scripts/support/Paths.js';
import {searchingBundled} from '../search/Searching.js';

const manual = fs.readFileSync(inProject('docs/search.md'), 'utf8');
const {codesFor} = searchingBundled();

const inTable = [...manual.matchAll(/\| `(.+)` +\| (.+?) +\|$/gm)].flatMap(([, typed, first]) =>
  typed.split('`; `').map((text, index) => [text, first.split('; ')[index]]),
);
const inProse = [...manual.matchAll(/`([^`]+)`\s+gives\s+([\w.]*\w)/g)].map(([, text, first]) => [text, first]);

test('every example in the manual is tried below', () => {
  expect(inTable.length + inProse.length).toBe(manual.match(/`[^`]+`/g).length);
});

test.each([...inTable, ...inProse])('as the manual says, %s gives %s', async (text, first) => {
  const [code] = await codesFor(text);
  const [, family] = first.match(/^The (.+) family$/) ?? [];
  expect(code.slice(0, family?.length)).toBe(family ?? first);
});
