import fc from 'fast-check';
import {planReplacement} from '../../Favorites/attention/Replacement.js';
import {textCell} from '../../Favorites/transfer/Csv.js';
import {planImport} from '../../Favorites/transfer/ImportPlan.js';
import {openSmallDevice} from './support/Device.js';
import {createModel} from './support/Model.js';
import {FIRST_RELEASE, SECOND_RELEASE, THIRD_RELEASE} from './support/Releases.js';

const CODES = ['C44', 'E11', 'E118', 'E119', 'I420', 'I4200'];
const [RUNS, STEPS_PER_RUN] = [34, 400];

jest.setTimeout(900000);

const step = (weight, name, fields = {}) => ({weight, arbitrary: fc.record({name: fc.constant(name), ...fields})});
const anyRelease = fc.constantFrom(FIRST_RELEASE, FIRST_RELEASE, SECOND_RELEASE, SECOND_RELEASE, THIRD_RELEASE);
const anyNote = fc.oneof(fc.constant(''), fc.string({unit: 'grapheme', maxLength: 8}), fc.string());
const anyCode = fc.constantFrom(...CODES);
const anyEntries = fc.uniqueArray(fc.record({code: anyCode, note: anyNote}), {
  selector: ({code}) => code,
  maxLength: 3,
});
// A hurried step is followed by the next before its write has ended.
const onCode = {code: anyCode, isHurried: fc.boolean()};

const anyStep = fc.oneof(
  step(8, 'toggle', onCode),
  step(8, 'type', {...onCode, text: anyNote}),
  step(6, 'remove', onCode),
  step(2, 'leave', onCode),
  step(7, 'undo', {isHurried: fc.boolean()}),
  step(4, 'replace', {code: anyCode, chosen: fc.subarray(CODES)}),
  step(2, 'import', {entries: anyEntries}),
  step(5, 'pass', {ms: fc.constantFrom(1, 599, 600, 2500, 4999, 5000, 14999)}),
  step(1, 'background'),
  step(1, 'restart'),
  step(1, 'update', {release: anyRelease, isAtLaunch: fc.boolean()}),
  step(3, 'disk', {isFull: fc.constantFrom(false, false, true)}),
);

const listOf = (entries) => ['Code,Note', ...entries.map(({code, note}) => `${code},${textCell(note)}`)].join('\n');

const ACTIONS = {
  toggle: ({shortlist}, {row}) => shortlist.toggle(row),
  type: ({shortlist}, {row, text}) => shortlist.editNote(row, text),
  remove: ({shortlist}, {row}) => shortlist.remove(row),
  leave: ({shortlist}, {row}) => shortlist.saveNote(row.code),
  undo: ({shortlist}) => shortlist.undo(),
  background: ({shortlist}) => shortlist.saveAll(),
  replace: ({shortlist}, {row, chosen}) => shortlist.storeBatch('replace', planReplacement(row.code, chosen)),
  import: ({shortlist}, {entries}) => shortlist.storeBatch('import', planImport(listOf(entries))),
};

const EVENTS = {
  async pass(device, model, {ms}) {
    await device.clock.pass(ms);
    model.pass(ms);
  },
  async restart(device, model) {
    await device.restart();
    model.restart();
  },
  async update(device, model, {release, isAtLaunch}) {
    EVENTS.disk(device, model, {isFull: false});
    await device.shortlist.saveAll();
    model.background();
    model.release = release;
    await (isAtLaunch ? device.install(release).then(() => EVENTS.restart(device, model)) : device.update(release));
  },
  disk(device, model, {isFull}) {
    device.refusesWrite = () => isFull;
    model.isFull = isFull;
  },
};

// The step as the screens would allow it, or null.
function allowed(model, {code, chosen, entries, ...details}) {
  const record = model.records[code];
  const successors = chosen?.filter((each) => each !== code && each in model.release);
  const isPossible = chosen ? record.saved && successors.length > 0 : !record || model.isReachable(record);
  return isPossible
    ? {...details, code, chosen: successors, entries: entries?.filter((entry) => entry.code in model.release)}
    : null;
}

const openAll = async (device) =>
  new Map(await Promise.all(CODES.map(async (code) => [code, await device.open(code)])));

const nameOf = ({action, code}) => code ?? action;

async function expectAgreement(device, model) {
  const stored = await device.stored();
  const {shortlist} = device;
  const [expected, records] = [model.list(), Object.values(model.records)];
  const codesWhere = (holds) => records.filter(holds).map(({code}) => code);
  // The model learns each id when it is first stored, and from then on insists on it.
  expected.forEach(({place}, index) => (place.id ??= stored[index]?.id));

  expect({
    stored: stored.map((row) => [row.code, row.id, row.note, row.created_at, row.updated_at, row.long_desc]),
    marks: stored.map(({code}) => shortlist.favoriteOf(code).mark),
    shown: CODES.map((code) => [shortlist.isStarred(code), shortlist.noteOf(code)]),
    saidSaved: CODES.filter((code) => shortlist.noteStateOf(code) === 'saved'),
    saidFailed: CODES.filter((code) => shortlist.noteStateOf(code) === 'failed'),
    offer: shortlist.undoable().map(nameOf),
    count: shortlist.count(),
  }).toEqual({
    stored: expected.map((it) => [it.code, it.place.id, it.note, it.createdAt, it.updatedAt, it.title]),
    marks: expected.map(model.markOf),
    shown: records.map((record) => [Boolean(record.saved), model.noteOf(record)]),
    saidSaved: codesWhere(({saved, text}) => saved && text === undefined),
    saidFailed: codesWhere(({hasFailed}) => hasFailed),
    offer: model.offer.map(nameOf),
    count: expected.length,
  });
}

test('over 10,000 random steps, the screen, the database and a simple model agree', async () => {
  const taken = [];
  async function agreeThroughout(steps) {
    const device = await openSmallDevice();
    const model = createModel(CODES, device.clock.now());
    let rows = await openAll(device);
    for (const wanted of steps) {
      const {name, isHurried, code, ...details} = allowed(model, wanted) ?? {};
      const undoneBatch = name === 'undo' && !model.offer[0]?.code && model.offer[0]?.action;
      if (name in ACTIONS) {
        ACTIONS[name](device, {row: rows.get(code), ...details});
        model[name](model.records[code], details);
      } else if (name in EVENTS) {
        await expectAgreement(device, model);
        await EVENTS[name](device, model, details);
        rows = ['restart', 'update'].includes(name) ? await openAll(device) : rows;
      } else {
        continue;
      }
      taken.push(undoneBatch ? `undo ${undoneBatch}` : name);
      if (!isHurried || model.isFull || undoneBatch) {
        await expectAgreement(device, model);
      }
    }
    await expectAgreement(device, model);
  }
  const anySteps = fc.array(anyStep, {minLength: STEPS_PER_RUN, maxLength: STEPS_PER_RUN});
  await fc.assert(fc.asyncProperty(anySteps, agreeThroughout), {seed: 5, numRuns: RUNS, endOnFailure: true});
  expect(taken.length).toBeGreaterThan(10000);
  for (const kind of ['replace', 'import', 'undo replace', 'undo import']) {
    expect(taken.filter((name) => name === kind).length).toBeGreaterThan(100);
  }
});

test('whichever writes fail in a flurry of actions, the screen tells the truth and the last text can be kept', async () => {
  const device = await openSmallDevice();
  const action = fc.oneof(
    ...['toggle', 'remove', 'undo', 'leave'].map((name) => step(1, name)),
    step(2, 'type', {text: fc.string({minLength: 1})}),
  );

  async function survives(actions, refusals) {
    const row = await device.save('E119', 'before');
    const {shortlist} = device;
    const outcomes = [...refusals];
    device.refusesWrite = () => outcomes.shift();
    actions.forEach(({name, text}) => ACTIONS[name](device, {row, text}));
    const lastText = actions.findLast(({text}) => text)?.text ?? 'before';

    const [stored] = await device.stored();
    expect(shortlist.isStarred('E119')).toBe(Boolean(stored));
    expect(shortlist.noteOf('E119')).toBe(lastText);
    expect(shortlist.noteStateOf('E119') === 'saved' ? stored.note : lastText).toBe(lastText);

    device.refusesWrite = () => false;
    await (stored ? shortlist.saveAll() : shortlist.undo());
    expect(await device.stored()).toMatchObject([{place: 1, note: lastText}]);
    expect(shortlist.noteStateOf('E119')).toBe('saved');
  }
  const refusals = fc.array(fc.boolean(), {minLength: 16, maxLength: 16});
  await fc.assert(fc.asyncProperty(fc.array(action, {maxLength: 8}), refusals, survives), {seed: 5, numRuns: 600});
});
