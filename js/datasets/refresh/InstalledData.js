import {readRelease} from '../../codes/CodeDetail.js';
import {readInstalled} from '../Install.js';
import {KIND_NAMES} from '../Kinds.js';

/** Resolves to each installed kind's DatasetMeta, in order. That of the codes also has `validFrom` and `validTo`. */
export const listInstalledData = (db) =>
  db.read(async (reader) => {
    const installed = await readInstalled(reader);
    const release = await readRelease(reader);
    return KIND_NAMES.map((kind) => (kind === 'codes' ? {...installed.codes, ...release} : installed[kind])).filter(
      Boolean,
    );
  });
