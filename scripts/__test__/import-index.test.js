import fc from 'fast-check';
import {importRelease} from '../import/ImportRelease.js';
import {installedFrom, optionsWith, withCodes, withIndex} from './support/Importing.js';
import {cells} from './support/SmallIndex.js';

const INTENTS = ['accidental (unintentional)', 'intentional self-harm', 'assault', 'undetermined'];
const poisonings = (code, name) => ({
  [code]: `Poisoning by, adverse effect of and underdosing of ${name}`,
  ...Object.fromEntries(INTENTS.map((intent, place) => [`${code}X${place + 1}`, `Poisoning by ${name}, ${intent}`])),
});
const rowOf = (code) => cells(`${code}X1 ${code}X2 ${code}X3 ${code}X4 -- -`);
const storedRow = (code) => `${code}X1,${code}X2,${code}X3,${code}X4,,`;

const CODES = withCodes({
  C11: 'Malignant neoplasm of nasopharynx',
  C78: 'Secondary malignant neoplasm of pharynx',
  C79: 'Secondary malignant neoplasm of other specified sites',
  D00: 'Carcinoma in situ of pharynx',
  D49: 'Neoplasms of unspecified behavior',
  'D49.2': 'Neoplasm of unspecified behavior of bone',
  M90: 'Osteopathies',
  'M90.6': 'Osteitis deformans',
  T36: 'Systemic antibiotics',
  ...poisonings('T36.5', 'streptomycin'),
  ...poisonings('T36.8', 'other systemic antibiotics'),
  ...poisonings('T36.A', 'fluoroquinolone antibiotics'),
  Z15: 'Genetic susceptibility',
  'Z15.1': ['Genetic susceptibility, digestive', 'Susceptibility of small bowel'],
  'Z15.9': 'Genetic susceptibility, other',
});

const importOf = (books) => importRelease(optionsWith({...CODES, ...withIndex(books)}));

test.each([
  ['a modifier, with text after it', 'Cyst{simple} NEC <code>D49.-</code>', 'Cyst (simple) NEC|D49'],
  ["a word's ending", 'Cell{s}, cellular', 'Cell(s), cellular'],
  ['a manifestation', 'Paget <code>D49.2</code><manif>M90.6-</manif>', 'Paget|D492,M906'],
  ['a category to see', 'Bone <seecat>M90</seecat>', 'Bone|M90'],
  ['a subcategory to see', 'Bone <subcat>M90.6</subcat>', 'Bone|M906'],
  ['a code inside the title', 'Knee m M90.6--', 'Knee m|M906'],
  ['a code that the title only cites', 'Sites in D49.1 - D49.2', 'Sites in D49.1 - D49.2'],
  ['a code inside a reference', 'Pathological <seeAlso>Fracture M90.6</seeAlso>', 'Pathological|M906||Fracture'],
  ['words as a manifestation', 'Slipped <manif>SCFE</manif>', 'Slipped [SCFE]'],
  ['half a line as a manifestation', 'Ramus <manif>pubis] D49.2 [M90.6</manif>', 'Ramus [pubis]|D492,M906'],
  ['half a reference as a code', 'Food <see>categories D49 and</see><code>M90</code>', 'Food||categories D49 and M90'],
  ['a reference inside the title', 'Hematothorax{see Hemothorax}', 'Hematothorax||Hemothorax'],
  ['an instruction inside the title', 'Boil - code by site under Abscess', 'Boil||Abscess, by site'],
  ['a missing code that another names', 'Small bowel <code>Z15.8</code>', 'Small bowel|Z151|||Z15.8'],
  ['a missing code that none names', 'Kidney <code>Z15.8</code>', 'Kidney|Z15|||Z15.8'],
  ['a code of no category', 'Kidney <code>Z16.8</code>', 'Kidney||||Z16.8'],
])('an entry with %s', async (_, line, stored) => {
  expect((await importOf({index: [line]})).dataset.index.diseases).toEqual([`0|${stored}`]);
});

test.each([
  ['the wrong intent', [`Acetal ${cells('T36.8X1 T36.8X2 T36.8X3 T36.8X3')}`], `Acetal|${storedRow('T368')}|||T36.8X3`],
  ["a spreadsheet's junk", [`Bhang+C394 ${rowOf('T36.8')}`], `Bhang|${storedRow('T368')}`],
  ['a substance that a title names', [`Streptomycin ${rowOf('T36.8')}`], `Streptomycin|${storedRow('T365')}|`],
  ['a class that a title names', [`Levofloxacin ${rowOf('T36.8')}`], `Levofloxacin|${storedRow('T36A')}|`],
  ['a quinolone without fluorine', [`Cinoxacin ${rowOf('T36.8')}`], `Cinoxacin|${storedRow('T368')}`],
  [
    'a code kept for one use',
    [`Streptomycin ${rowOf('T36.8')}`, `- oral ${rowOf('T36.5')}`],
    `Streptomycin|${storedRow('T368')}`,
  ],
])('a row of the Drug Table with %s', async (_, drug, stored) => {
  expect((await importOf({drug})).dataset.index.drugs[0]).toContain(`0|${stored}`);
});

test.each([
  ['the wrong behavior', `bone ${cells('C79 C79 - D49.2 - D49.2')}`, 'bone|,C79,,,,D492|||C79, D49.2'],
  ['a site that has its own code now', `nasopharynx ${cells('C11 C79 D00')}`, 'nasopharynx|C11,C78,D00,,,|||C79'],
  ['a site that is only near one', `choana ${cells('C11 C79 D00')}`, 'choana|C11,C79,D00,,,'],
])('a row of the Neoplasm Table with %s', async (_, line, stored) => {
  expect((await importOf({neoplasm: ['Neoplasm', `- ${line}`]})).dataset.index.neoplasms[1]).toBe(`1|${stored}`);
});

test('the report counts references that lead nowhere, but not advice, and names each correction', async () => {
  const {report, unresolved} = await importOf({
    index: [
      'Abdomen <see>condition</see>',
      'Ache <see>Pain, back</see><seeAlso>category M90</seeAlso>',
      'Agony <see>Pain</see>',
      'Pain <code>Z15.8</code>',
    ],
  });
  expect(report).toEqual(
    expect.arrayContaining(['  Pain: Z15.8 to Z15', 'Index: 7 entries, 2 references, 1 left unresolved']),
  );
  expect(unresolved).toEqual(['Unresolved in diseases: Pain, back']);
});

test('any outline is stored with the parent and the last subterm of each entry', () => {
  const keepsItsShape = async (steps) => {
    const depths = steps.reduce((list, step) => [...list, Math.min(step, list.at(-1) + 1)], [0]);
    const db = await installedFrom(withIndex({index: depths.map((depth) => `${'-'.repeat(depth)} term`)}));
    const expected = depths.map((depth, place) => ({
      parent_id: depths.lastIndexOf(depth - 1, place) + 1 || null,
      last_id: [...depths, 0].findIndex((other, at) => at > place && other <= depth),
    }));
    expect(await db.query('SELECT parent_id, last_id FROM index_entry WHERE book = 1 ORDER BY id')).toEqual(expected);
  };
  return fc.assert(fc.asyncProperty(fc.array(fc.nat(11), {maxLength: 40, size: 'max'}), keepsItsShape), {
    seed: 11,
    numRuns: 20,
  });
});
