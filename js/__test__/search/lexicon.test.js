import {searchingBundled} from './Searching.js';

const {search} = searchingBundled();
const firstCodeOf = async (query) => (await search(query)).results[0]?.code;

test.each([
  ['MRSA septicemia', 'A4102'],
  ['mirena removal', 'Z30432'],
  ['elevated TSH', 'R946'],
  ['loose bowels', 'R197'],
  ['laryngeal mass', 'J387'],
  ['L4-5 disc protrusion', 'M5126'],
  ['calf tear L', 'S86112A'],
  ['HFrEF exacerbation', 'I5023'],
  ['s/p c-section', 'Z98891'],
  ['s/p ERCP', 'Z98890'],
  ['chronic steroid use', 'Z7952'],
])('%s is read in the words of the Index, as %s', async (query, code) => {
  expect(await firstCodeOf(query)).toBe(code);
});

test.each([
  ['CHF exacerbation', 'I509'],
  ['social drinker', 'F1090'],
  ['sadness', 'R4589'],
  ['iron deficiency anemia', 'D509'],
  ['ascites paracentesis', 'R188'],
])('a reading of %s adds nothing to it, and gives %s', async (query, code) => {
  expect(await firstCodeOf(query)).toBe(code);
});

test.each([
  ['corneal laceration', 'S0530XA'],
  ['myocardial contusion', 'S2691XA'],
  ['dissection of femoral artery', 'I7777'],
  ['thrombosis of popliteal artery', 'I743'],
  ['splenic vein thrombosis', 'I82890'],
  ['sartorius strain', 'S76819A'],
])('%s is placed within its wider site, as %s', async (query, code) => {
  expect(await firstCodeOf(query)).toBe(code);
});

test.each([
  ['dystrophic epidermolysis bullosa', 'Q812'],
  ['intertriginous candidiasis', 'B372'],
  ['appendicular abscess', 'K3533'],
  ['bicornuate uterus', 'Q513'],
  ['acute nonintractable headache', 'R519'],
  ['foreign body in eye', 'T1590XA'],
])("%s meets the Index's own form of it, %s", async (query, code) => {
  expect(await firstCodeOf(query)).toBe(code);
});

test.each([
  ['valley fever', 'B380'],
  ['primary amyloidosis', 'E859'],
  ['erythematous gastropathy', 'K2970'],
])("the Index's line for %s, %s, is not overridden", async (query, code) => {
  expect(await firstCodeOf(query)).toBe(code);
});
