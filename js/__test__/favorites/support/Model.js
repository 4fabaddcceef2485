import {AUTOSAVE_MS} from '../../../Favorites/Edits.js';
import {FIRST_RELEASE, isBillableIn} from './Releases.js';

const UNDO_MS = 5000;

/** The shortlist as its manual describes it, with no database and nothing in flight. */
export function createModel(startTime) {
  const model = {time: startTime, release: FIRST_RELEASE, isFull: false, saved: new Map()};
  let places = 0;
  let offerEnds;

  function setOffer(codes) {
    model.offer = codes;
    offerEnds = codes.length > 0 ? model.time + UNDO_MS : Infinity;
  }

  const redescribed = (favorite) => ({...favorite, description: model.release[favorite.code] ?? favorite.description});

  function store(code) {
    const {time, release, saved, removed, typed} = model;
    const wasBillable = isBillableIn(release, code);
    const fresh = {code, note: '', createdAt: time, updatedAt: time, wasBillable, identity: {place: ++places}};
    const favorite = saved.get(code) ?? redescribed(removed.get(code) ?? fresh);
    const note = typed.get(code) ?? favorite.note;
    saved.set(code, note === favorite.note ? favorite : {...favorite, note, updatedAt: time});
    [typed, removed, model.failed].forEach((held) => held.delete(code));
  }

  function save(code) {
    model.due.delete(code);
    if (model.offer.includes(code)) {
      setOffer(model.offer.filter((other) => other !== code));
    }
    if (!model.isFull) {
      store(code);
    } else if (model.typed.has(code) || model.removed.has(code)) {
      model.failed.add(code);
      model.due.set(code, Infinity);
      if (model.removed.has(code)) {
        setOffer([code, ...model.offer]);
      }
    }
  }

  function expire() {
    for (const code of model.offer.filter((each) => !model.failed.has(each))) {
      model.removed.delete(code);
    }
    setOffer([]);
  }

  Object.assign(model, {
    noteOf: (code) => model.typed.get(code) ?? (model.saved.get(code) ?? model.removed.get(code))?.note ?? '',
    isReachable: (code) => code in model.release || model.saved.has(code) || model.removed.has(code),
    leave: (code) => model.due.has(code) && save(code),
    background: () => [...model.due.keys()].forEach(save),
    undo: () => model.offer.length > 0 && save(model.offer[0]),

    markOf(code) {
      if (!(code in model.release)) {
        return 'missing';
      }
      return model.saved.get(code).wasBillable && !isBillableIn(model.release, code) ? 'split' : null;
    },

    remove(code) {
      if (model.saved.has(code)) {
        model.leave(code);
        if (model.isFull) {
          setOffer(model.offer);
        } else {
          model.removed.set(code, model.saved.get(code));
          model.saved.delete(code);
          setOffer([code, ...model.offer]);
        }
      }
    },

    toggle: (code) => (model.saved.has(code) ? model.remove(code) : save(code)),

    type(code, text) {
      model.due.delete(code);
      if (text === '' && !model.saved.has(code) && !model.removed.has(code)) {
        [model.typed, model.failed].forEach((held) => held.delete(code));
        return;
      }
      model.typed.set(code, text);
      model.due.set(code, model.time + AUTOSAVE_MS);
      if (!model.saved.has(code) && !model.failed.has(code)) {
        save(code);
      }
    },

    pass(ms) {
      const end = model.time + ms;
      for (;;) {
        const [[code, dueAt]] = [...model.due, [null, Infinity]].sort(([, a], [, b]) => a - b);
        model.time = Math.min(dueAt, offerEnds, end);
        if (model.time === offerEnds) {
          expire();
        } else if (model.time === dueAt) {
          save(code);
        } else {
          return;
        }
      }
    },

    update(release) {
      model.release = release;
      model.saved.forEach((favorite, code) => model.saved.set(code, redescribed(favorite)));
    },

    restart() {
      Object.assign(model, {typed: new Map(), due: new Map(), removed: new Map(), failed: new Set()});
      setOffer([]);
    },
  });

  model.restart();
  return model;
}
