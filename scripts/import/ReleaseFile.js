import fs from 'node:fs/promises';
import path from 'node:path';
import {unzipSync} from 'fflate';

// The official files are under 25 MB.
const MAX_MEGABYTES = 100;

function refuseOversize(bytes) {
  if (bytes > MAX_MEGABYTES * 1e6) {
    throw new Error(`it is over ${MAX_MEGABYTES} MB, far larger than any release`);
  }
}

function unzip(bytes, filter) {
  try {
    return Object.values(unzipSync(bytes, {filter}));
  } catch (error) {
    // Only fflate's own errors have a code.
    throw 'code' in error ? new Error('it is truncated, or is not a zip archive', {cause: error}) : error;
  }
}

function extract(bytes, {namePattern, usualName}) {
  const found = unzip(bytes, ({name, originalSize}) => {
    const wanted = namePattern.test(path.posix.basename(name));
    if (wanted) {
      refuseOversize(originalSize);
    }
    return wanted;
  });
  if (found.length !== 1) {
    throw new Error(`the archive must hold one file named like ${usualName}, and holds ${found.length}`);
  }
  return found[0];
}

function decode(bytes) {
  try {
    return new TextDecoder('utf-8', {fatal: true}).decode(bytes);
  } catch (error) {
    throw new Error('it is not UTF-8 text', {cause: error});
  }
}

/** Parses one of a release's files, bare or inside its official zip. Each error names the file and its role. */
export async function readReleaseFile(file, format) {
  try {
    refuseOversize((await fs.stat(file)).size);
    const bytes = await fs.readFile(file);
    const text = decode(/\.zip$/i.test(file) ? extract(bytes, format) : bytes).trim();
    if (text === '') {
      throw new Error('it is empty');
    }
    return format.parse(text);
  } catch (error) {
    const cause = error.code === 'ENOENT' ? 'there is no such file' : error.message;
    throw new Error(`Cannot read ${file} as the ${format.role}: ${cause}`, {cause: error});
  }
}
