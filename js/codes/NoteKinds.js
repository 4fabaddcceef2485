/** Kinds whose text completes the kind's own words ("Code also" + ", if applicable:"), with any list on later lines. */
export const INSTRUCTION_KINDS = ['codeFirst', 'useAdditionalCode', 'codeAlso'];

/** The kinds on which a coder must act. */
export const RULE_KINDS = [...INSTRUCTION_KINDS, 'excludes1'];

/** Every kind of note, by the Tabular List's element name. */
export const NOTE_KINDS = [
  'inclusionTerm',
  'includes',
  'excludes1',
  'excludes2',
  ...INSTRUCTION_KINDS,
  'notes',
  'sevenChrNote',
  'sevenChrDef',
  'visualImpairment',
];
