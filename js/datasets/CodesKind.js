import {fillSearchTables, SEARCH_TABLES} from '../codes/search/SearchIndex.js';
import {fillCodeTables} from './CodesFill.js';
import {fillHistory} from './CodesHistory.js';
import {fillIndex} from './CodesIndex.js';
import {validateCodes} from './CodesValidation.js';

export const codesKind = {
  format: 2,
  tables: [
    'code_release',
    'code_group',
    'group_note',
    'code',
    'code_note',
    'index_entry',
    'code_change',
    ...SEARCH_TABLES,
  ],
  validate: validateCodes,

  async fill(dataset, staging) {
    await fillCodeTables(dataset, staging);
    await fillHistory(dataset, staging);
    await fillIndex(dataset, staging);
    await fillSearchTables(staging);
  },
};
