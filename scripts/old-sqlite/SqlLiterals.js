import {visitSource} from '../support/SourceCode.js';

// Statements, and clauses that are added to one. The app writes SQL's keywords in capitals.
const LOOKS_LIKE_SQL = new RegExp(
  [
    '^\\s*(INSERT|REPLACE|UPDATE|DELETE|CREATE|DROP|ALTER|PRAGMA|ATTACH|DETACH|SAVEPOINT|RELEASE|REINDEX)\\s',
    '^\\s*(BEGIN|COMMIT|ROLLBACK|VACUUM|ANALYZE)\\b',
    '\\b(SELECT|FROM|JOIN|WHERE|GROUP BY|ORDER BY|LIMIT)\\s',
  ].join('|'),
);

/** A file's SQL strings. Each has its `place`, and the fixed `parts` between its interpolations. */
export function findSqlLiterals(file) {
  const literals = [];
  function consider(node, parts) {
    if (LOOKS_LIKE_SQL.test(parts.join('…'))) {
      literals.push({place: `${file}:${node.loc.start.line}`, parts});
    }
  }
  visitSource(file, {
    StringLiteral: ({node}) => consider(node, [node.value]),
    TemplateLiteral({node}) {
      const parts = node.quasis.map(({value}) => value.cooked);
      consider(node, parts);
    },
  });
  return literals;
}

/** Whether the statement holds the literal's fixed parts, in order. */
export function isPartOf({parts}, statement) {
  let from = 0;
  return parts.every((part) => {
    const at = statement.indexOf(part, from);
    from = at + part.length;
    return at >= 0;
  });
}
