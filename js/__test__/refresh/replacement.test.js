import fc from 'fast-check';
import {chooseReplacements, localDay, releaseStatus} from '../../datasets/Replacement.js';
import {compareVersions, isVersion} from '../../datasets/Version.js';

const VERSIONS = ['2026.1', '2027', '2027.0.1', '2027.9', '2027.10', '2028.0', '2072.1'];
const DAYS = ['2026-04-01', '2026-10-01', '2027-04-01', '2027-09-30', '2027-10-01'];

test('versions are ordered part by part', () => {
  expect(VERSIONS.every(isVersion)).toBe(true);
  expect([...VERSIONS].reverse().sort(compareVersions)).toEqual(VERSIONS);
  expect(compareVersions('2027', '2027.0.0')).toBe(0);
});

test.each([
  ['2026-09-30T23:59', 'notBegun'],
  ['2026-10-01T00:00', 'inForce'],
  ['2027-09-30T23:59', 'inForce'],
  ['2027-10-01T00:00', 'expired'],
])("at %s on the device's calendar, FY2027 is %s", (time, status) => {
  expect(releaseStatus({validFrom: '2026-10-01', validTo: '2027-09-30'}, localDay(Date.parse(time)))).toBe(status);
});

test('a correction of an installed code set that has not begun is taken, with its content', () => {
  const held = (kind) => ({kind, version: '2028.0', validFrom: '2027-10-01'});
  const offered = ['codes', 'lessons'].map((kind) => ({...held(kind), version: '2028.0.1'}));
  const installed = {codes: held('codes'), lessons: held('lessons')};
  expect(chooseReplacements(offered, {installed, manifest: [], today: '2027-09-01'})).toEqual(offered);
});

test('whatever is offered, nothing comes early or withdrawn, and only a withdrawn version goes down', () => {
  const [version, day] = [VERSIONS, DAYS].map((values) => fc.constantFrom(...values));
  const release = (kind) => fc.record({kind: fc.constant(kind), version, validFrom: day});
  const entry = (kind) =>
    fc.record({kind: fc.constant(kind), version, withdrawn: fc.subarray(VERSIONS, {maxLength: 2})});
  const offers = fc.array(fc.oneof(release('codes'), release('lessons')));
  const situations = fc.record({
    installed: fc.record({codes: release('codes'), lessons: release('lessons')}),
    manifest: fc.tuple(entry('codes'), entry('lessons')),
    today: day,
  });
  let downgrades = 0;

  fc.assert(
    fc.property(offers, situations, (offered, situation) => {
      const {installed, manifest, today} = situation;
      fc.pre(installed.codes.validFrom <= today);
      const chosen = chooseReplacements(offered, situation);
      const after = {...installed, ...Object.fromEntries(chosen.map((each) => [each.kind, each]))};
      for (const each of chosen) {
        const {withdrawn} = manifest.find(({kind}) => kind === each.kind);
        const before = installed[each.kind].version;
        expect(withdrawn).not.toContain(each.version);
        expect(each.validFrom <= today && each.validFrom <= after.codes.validFrom).toBe(true);
        if (compareVersions(each.version, before) <= 0) {
          downgrades++;
          expect(withdrawn).toContain(before);
        }
      }
      expect(chooseReplacements(offered, {...situation, installed: after})).toEqual([]);
    }),
    {seed: 15, numRuns: 500},
  );
  expect(downgrades).toBeGreaterThan(0);
});
