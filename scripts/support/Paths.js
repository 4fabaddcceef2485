import path from 'node:path';

// npm runs every script from the project's root.
export const inProject = (...parts) => path.resolve(...parts);

export const BUNDLED_DATABASE = inProject('build/database/bundled.sqlite');
export const BUNDLED_CONTENTS = inProject('build/bundled.json');

/** The official ICD-10-CM files and the labelled queries, which only checks and benchmarks read. */
export const inReferenceData = (...parts) => inProject(process.env.REFERENCE_DATA ?? '../shared', ...parts);
