import {AUTOSAVE_MS} from '../../../Favorites/Edits.js';
import {FIRST_RELEASE, isBillableIn} from './Releases.js';

const UNDO_MS = {remove: 5000, replace: 15000, import: 15000};

const holds = (note, other) => !other.trim() || `\n${note.trim()}\n`.includes(`\n${other.trim()}\n`);

function joined(note, added) {
  if (holds(note, added)) {
    return note;
  }
  return holds(added, note) ? added : `${note}\n${added}`;
}

/**
 * The shortlist as its manual describes it, with no database and nothing in flight. Each of `codes` has one record:
 * its `saved` or `removed` favorite, its unsaved `text`, when that is `due`, and whether saving `hasFailed`.
 */
export function createModel(codes, startTime) {
  const records = Object.fromEntries(codes.map((code) => [code, {code}]));
  // Least recently touched first, which is the order in which they are saved.
  const all = Object.values(records);
  const touch = (record) => all.push(...all.splice(all.indexOf(record), 1));
  const model = {time: startTime, release: FIRST_RELEASE, isFull: false, records, offer: []};
  // Every favorite that there has been, oldest first. The test gives each its id.
  const places = [];
  let offerEnds = Infinity;

  function setOffer(steps) {
    model.offer = steps;
    offerEnds = steps.length > 0 ? model.time + UNDO_MS[steps[0].action] : Infinity;
  }

  const settle = (record) => Object.assign(record, {text: undefined, removed: null, due: Infinity, hasFailed: false});
  const withNote = (favorite, note) => (note === favorite.note ? favorite : {...favorite, note, updatedAt: model.time});
  const offerUndo = (record) =>
    setOffer([{action: 'remove', code: record.code, undo: () => save(record)}, ...model.offer]);

  function fresh(code, index = places.length) {
    const {time, release} = model;
    places.splice(index, 0, {});
    const [title, wasBillable] = [release[code], isBillableIn(release, code)];
    return {code, place: places[index], title, wasBillable, note: '', createdAt: time, updatedAt: time};
  }

  function save(record) {
    const {code, saved, removed, text} = record;
    touch(record);
    record.due = Infinity;
    if (model.offer.some((step) => step.code === code)) {
      setOffer(model.offer.filter((step) => step.code !== code));
    }
    if (model.isFull) {
      record.hasFailed = text !== undefined || Boolean(removed);
      return removed && offerUndo(record);
    }
    const favorite = saved ?? removed ?? fresh(code);
    settle(record).saved = withNote(favorite, text ?? favorite.note);
  }

  function expire() {
    all.filter(({removed, hasFailed}) => removed && !hasFailed).forEach(settle);
    setOffer([]);
  }

  function takeBack(step, changes) {
    setOffer(model.offer.slice(1));
    model.background();
    if (model.isFull) {
      setOffer([step, ...model.offer]);
    } else if (changes.every(({record: {saved}, after}) => !saved || saved.note === (after?.note ?? ''))) {
      // A replaced code that has been starred again gives way only to get its note back.
      changes.forEach(
        ({record, before, after}) => (record.saved = after || before.note ? before : (record.saved ?? before)),
      );
    }
  }

  // `plan()` gives each changed code with what it becomes.
  function batch(action, plan) {
    expire();
    model.background();
    if (!model.isFull) {
      const changes = plan().map(([code, after]) => ({record: records[code], before: records[code].saved, after}));
      changes.forEach(({record, after}) => (record.saved = after));
      const step = {action, undo: () => takeBack(step, changes)};
      setOffer([step]);
    }
  }

  const gaining = ({saved}, note) => saved && withNote(saved, joined(saved.note, note));

  all.forEach(settle);
  return Object.assign(model, {
    /** Oldest first. */
    list: () => places.flatMap((place) => all.find(({saved}) => saved?.place === place)?.saved ?? []),
    noteOf: ({text, saved, removed}) => text ?? (saved ?? removed)?.note ?? '',
    isReachable: ({code, saved, removed}) => code in model.release || Boolean(saved ?? removed),

    markOf({code, wasBillable, title}) {
      if (!(code in model.release)) {
        return 'missing';
      }
      if (wasBillable && !isBillableIn(model.release, code)) {
        return 'split';
      }
      return title === model.release[code] ? null : 'retitled';
    },

    leave: (record) => (record.hasFailed || record.due < Infinity) && save(record),
    background: () => [...all].forEach(model.leave),
    undo: () => model.offer[0]?.undo(),
    toggle: (record) => (record.saved ? model.remove(record) : save(record)),

    remove(record) {
      if (!record.saved) {
        return;
      }
      touch(record);
      if (model.isFull) {
        Object.assign(record, {due: Infinity, hasFailed: record.text !== undefined});
        setOffer(model.offer);
      } else {
        offerUndo(Object.assign(record, {due: Infinity, hasFailed: false, removed: record.saved, saved: null}));
      }
    },

    type(record, {text}) {
      if (text === '' && !record.saved && !record.removed) {
        return settle(record);
      }
      touch(record);
      Object.assign(record, {text, due: model.time + AUTOSAVE_MS});
      return !record.saved && !record.hasFailed && save(record);
    },

    replace: (record, {chosen}) =>
      batch('replace', () => {
        const {code, note, createdAt, place} = record.saved;
        const index = places.indexOf(place);
        const successor = (each) => gaining(records[each], note) ?? {...fresh(each, index), note, createdAt};
        return [[code, null], ...chosen.map((each) => [each, successor(each)])];
      }),

    import: (_, {entries}) =>
      batch('import', () =>
        [...entries]
          .reverse()
          .map(({code, note}) => [code, gaining(records[code], note) ?? {...fresh(code), note}])
          .filter(([code, after]) => after !== records[code].saved),
      ),

    pass(ms) {
      const end = model.time + ms;
      for (;;) {
        const [next] = [...all].sort((a, b) => a.due - b.due || 0);
        model.time = Math.min(next.due, offerEnds, end);
        if (model.time === offerEnds) {
          expire();
        } else if (model.time === next.due) {
          save(next);
        } else {
          return;
        }
      }
    },

    restart() {
      all.forEach(settle);
      setOffer([]);
    },
  });
}
