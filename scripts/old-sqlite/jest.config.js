import base from '../../jest.config.js';
import {inProject} from '../support/Paths.js';

function onOldSqlite(name, changes) {
  const project = base.projects.find(({displayName}) => displayName === name);
  const setup = ['<rootDir>/scripts/old-sqlite/UseOldSqlite.js', ...(project.setupFilesAfterEnv ?? [])];
  return {...project, rootDir: inProject(), setupFilesAfterEnv: setup, ...changes};
}

// The app's Node tests, with values bound as that system's SQLite module binds them.
const boundAs = (system) =>
  onOldSqlite('node', {
    displayName: `bound as ${system}`,
    globals: {BINDING_HABITS: system},
    testMatch: ['<rootDir>/{js,scripts/old-sqlite}/__test__/**/*.test.js'],
    // These only weigh thousands of rankings, by the same statements as search's other tests.
    testPathIgnorePatterns: ['/phone/', '/search/(books|qualifiers|word-lists|wordings).test'],
  });

export default {...base, rootDir: inProject(), projects: [boundAs('android'), boundAs('ios'), onOldSqlite('android')]};
