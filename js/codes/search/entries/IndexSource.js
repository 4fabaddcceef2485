const POSITIONS_PER_STEP = 500;

// "Conditions classifiable to E08-E13" cites codes, where "vitamin B12" and "T11 vertebra" do not.
const withoutCodes = (term) =>
  /classifi|conditions? in|categor/i.test(term) ? term.replace(/\b[A-Z]\d\w(\.\w+)?/g, '') : term;

/**
 * Calls `visit` with each staged Tabular code, in order: {position, parentPosition, code, billable, title, terms,
 * sevenths}. `terms` are its inclusion terms and Includes notes as [ordinal, text]. `sevenths` is null, or a line
 * for each of its 7th characters, followed by its meaning.
 */
export async function visitTabularCodes(staging, visit) {
  const [codes, notes] = ['code', 'code_note'].map(staging.twinOf);
  const [{last}] = await staging.run(`SELECT MAX(position) AS last FROM ${codes}`);
  for (let from = 0; from <= last; from += POSITIONS_PER_STEP) {
    const inStep = `position >= ${from} AND position < ${from + POSITIONS_PER_STEP}`;
    const rows = await staging.run(
      `SELECT position, parent_position AS parentPosition, code, billable, long_desc AS title,
        CASE WHEN (SELECT seventh FROM ${codes} WHERE position = c.position + 1) IS NOT NULL THEN
          (SELECT group_concat(substr(code, 7) || seventh, char(10)) FROM ${codes}
            WHERE code > c.code AND code < c.code || '~' AND parent_position = c.position) END AS sevenths
      FROM ${codes} c WHERE ${inStep} AND seventh IS NULL`,
    );
    const byPosition = new Map(rows.map((row) => [row.position, {...row, terms: []}]));
    const terms = await staging.run(
      `SELECT position, ordinal, text FROM ${notes} WHERE ${inStep} AND kind IN ('inclusionTerm', 'includes')`,
    );
    terms.forEach(({position, ordinal, text}) => byPosition.get(position)?.terms.push([ordinal, withoutCodes(text)]));
    byPosition.forEach((code) => visit(code));
  }
}
