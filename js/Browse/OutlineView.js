// An outline is a book whose rows, `{id, lastId, path}`, are numbered in printed order: a row's subterms run to its lastId.
// It has a `firstId`, `startsUnfolded`, `readRows({from, unfolded, count})`, `pathTo(id)`, `siblingsBefore(row, count)`
// and `find(typed)`. It may have `readAhead()`, to call once its first rows are painted.
//
// A view is what a list shows of it: `{startId, rows, unfolded, markedId, isComplete, miss, visit}`. A list whose rows
// differ in height cannot scroll to one that it has not drawn, so a view starts at the row wanted and is read onward in
// pages. `visit` counts those fresh starts.

const PAGE = 30;
const STEP_BACK = 5;

/** `view` with the next page. */
export async function extended(outline, view) {
  const {rows, unfolded, startId} = view;
  const last = rows[rows.length - 1];
  const from = last ? (unfolded.has(last.id) ? last.id : last.lastId) + 1 : startId;
  const page = await outline.readRows({from, unfolded, count: PAGE});
  return {...view, rows: [...rows, ...page], isComplete: page.length < PAGE};
}

const restarted = (outline, view, changes) => extended(outline, {...view, ...changes, rows: [], visit: view.visit + 1});

/** A view that starts at a row, which is marked. With no `id`, the start of the outline. A known `path` saves a read. */
export async function openedAt(outline, {id, path, unfolds = true}, view = {visit: 0}) {
  const startId = id ?? outline.firstId;
  const above = id ? (path ?? (await outline.pathTo(id))).map((row) => row.id) : [];
  const own = (id ? unfolds : outline.startsUnfolded) ? [startId] : [];
  return restarted(outline, view, {startId, markedId: id, miss: null, unfolded: new Set([...above, ...own])});
}

/** The view for typed words. `miss` is 'all' where they lead nowhere, which leaves `view` as it is, or the words not found. */
export async function jumped(outline, view, typed) {
  if (typed.trim() === '') {
    return {...view, miss: null};
  }
  const found = await outline.find(typed);
  return found ? {...(await openedAt(outline, found, view)), miss: found.unmatched} : {...view, miss: 'all'};
}

export function toggled(outline, view, id) {
  const unfolded = new Set(view.unfolded);
  if (!unfolded.delete(id)) {
    unfolded.add(id);
  }
  return extended(outline, {...view, unfolded, rows: view.rows.filter((row) => row.id <= id)});
}

/** `view`, started a few rows earlier, or at the row above the first if that is nearer. */
export async function steppedBack(outline, view) {
  const [first] = view.rows;
  const before = await outline.siblingsBefore(first, STEP_BACK);
  const parent = before.length < STEP_BACK ? first.path[first.path.length - 1] : undefined;
  return restarted(outline, view, {startId: parent?.id ?? before[0] ?? first.id});
}
