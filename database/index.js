import {profile} from './001-profile.js';
import {codes} from './002-codes.js';
import {search} from './003-search.js';
import {favorites} from './004-favorites.js';
import {content} from './005-content.js';
import {progress} from './006-progress.js';
import {books} from './007-books.js';
import {searchByIndex} from './008-search.js';
import {searchKeys} from './009-search-keys.js';
import {searchVocabulary} from './010-search-vocabulary.js';

// Append only: a released migration never changes. Times are milliseconds since 1970.
export const migrations = [
  profile,
  codes,
  search,
  favorites,
  content,
  progress,
  books,
  searchByIndex,
  searchKeys,
  searchVocabulary,
];
