import {readInstalled} from '../Install.js';
import {KIND_NAMES} from '../Kinds.js';

/** Resolves to each installed kind's DatasetMeta, in order. That of the codes also has `validFrom` and `validTo`. */
export const listInstalledData = (db) =>
  db.read(async (reader) => {
    const installed = await readInstalled(reader);
    const [dates] = await reader.query('SELECT valid_from AS validFrom, valid_to AS validTo FROM code_release');
    return KIND_NAMES.map((kind) => (kind === 'codes' ? {...installed.codes, ...dates} : installed[kind])).filter(
      Boolean,
    );
  });
