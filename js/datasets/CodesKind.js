import {fillSearchTables, SEARCH_TABLES} from '../codes/search/SearchIndex.js';
import {fillCodeTables} from './CodesFill.js';
import {validateCodes} from './CodesValidation.js';

export const codesKind = {
  format: 1,
  tables: ['code_release', 'code_group', 'group_note', 'code', 'code_note', ...SEARCH_TABLES],
  validate: validateCodes,

  async fill(dataset, staging) {
    await fillCodeTables(dataset, staging);
    await fillSearchTables(staging);
  },
};
