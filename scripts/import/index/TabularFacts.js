import {createLineage} from '../../../js/datasets/CodesRecords.js';

/** A Map of each code to `{code, title, names, parent, children}`. `names` are its title and inclusion terms. */
export function describeTabular(codes) {
  const parentOf = createLineage();
  return new Map(
    codes.map(({code, longDesc, notes}) => {
      const terms = notes.flatMap(([kind, ...texts]) => (kind === 'inclusionTerm' ? texts : []));
      const facts = {code, title: longDesc, names: [longDesc, ...terms], children: []};
      facts.parent = parentOf(facts);
      facts.parent?.children.push(facts);
      return [code, facts];
    }),
  );
}

export const withDescendants = (facts) => [facts, ...facts.children.flatMap(withDescendants)];
