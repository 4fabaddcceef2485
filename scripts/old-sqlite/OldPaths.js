import {inProject} from '../support/Paths.js';

export const OLD_FOLDER = inProject('build/old-sqlite');
export const OLD_ADDON = inProject(OLD_FOLDER, 'sqlite3.node');
/** Each test file leaves a list here of the statements that it ran without an error. */
export const EXECUTED_FOLDER = inProject(OLD_FOLDER, 'executed');
