import fs from 'node:fs/promises';
import path from 'node:path';
import {unzipSync} from 'fflate';

// The official files are under 25 MB.
const MAX_MEGABYTES = 100;
const ZIP_SIGNATURE = 'PK';
// What a server sends in place of a file: an HTML page, or a storage service's <Error>.
const WEB_PAGE = /<(!doctype html|html|head|body|error)>|<(!doctype html|html|body)\s/i;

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
    throw 'code' in error ? new Error('the zip archive is truncated or damaged', {cause: error}) : error;
  }
}

function extract(bytes, {namePattern, usualName}) {
  const found = unzip(bytes, ({name, originalSize}) => {
    // Some Windows tools part folders with backslashes, and win32 reads both kinds.
    const wanted = namePattern.test(path.win32.basename(name));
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

function decode(bytes, {isAsciiEnough}) {
  try {
    return new TextDecoder('utf-8', {fatal: !isAsciiEnough}).decode(bytes);
  } catch (error) {
    throw new Error('it is not UTF-8 text', {cause: error});
  }
}

async function readBytes(file, format) {
  const stats = await fs.stat(file);
  if (stats.isDirectory()) {
    throw new Error(`it is a folder. Name ${format.zipOnly ? 'the published zip' : `the file, ${format.usualName}`}`);
  }
  refuseOversize(stats.size);
  const bytes = await fs.readFile(file);
  const opening = bytes.toString('latin1', 0, 1000);
  if (opening.startsWith(ZIP_SIGNATURE)) {
    return extract(bytes, format);
  }
  if (WEB_PAGE.test(opening)) {
    throw new Error('it is a web page, probably the error page of a failed download. Download the file again');
  }
  if (format.zipOnly || /\.zip$/i.test(file)) {
    throw new Error(bytes.length > 0 ? 'it is not a zip archive' : 'it is empty');
  }
  return bytes;
}

/** Parses one of a release's files, bare or inside its official zip. Each error names the file and its role. */
export async function readReleaseFile(file, format) {
  try {
    const text = decode(await readBytes(file, format), format).trim();
    if (text === '') {
      throw new Error('it is empty');
    }
    return await format.parse(text);
  } catch (error) {
    const cause = error.code === 'ENOENT' ? 'there is no such file' : error.message;
    throw new Error(`Cannot read ${file} as the ${format.role}: ${cause}`, {cause: error});
  }
}
