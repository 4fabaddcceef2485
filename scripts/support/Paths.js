import path from 'node:path';
import PROJECT_ROOT from './ProjectRoot.cjs';

export const inProject = (...parts) => path.resolve(PROJECT_ROOT, ...parts);

export const BUNDLED_DATABASE = inProject('build/database/bundled.sqlite');
export const BUNDLED_CONTENTS = inProject('build/bundled.json');

/** The official ICD-10-CM files and the labelled queries, which only checks and benchmarks read. */
export const inReferenceData = (...parts) => inProject(process.env.REFERENCE_DATA ?? '../shared', ...parts);
