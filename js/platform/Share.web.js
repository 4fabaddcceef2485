export const SHARE_LIMIT = Infinity;

// Without it, Excel does not read a file as UTF-8.
const BYTE_ORDER_MARK = '\ufeff';
const DOWNLOAD_STARTS_MS = 60000;

function download(file) {
  const link = Object.assign(document.createElement('a'), {href: URL.createObjectURL(file), download: file.name});
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_STARTS_MS);
}

/** Gives a file to the share sheet, or downloads it where the browser has none or refuses it. */
export async function shareCsv(name, text) {
  const file = new File([BYTE_ORDER_MARK, text], name, {type: 'text/csv'});
  if (navigator.canShare?.({files: [file]})) {
    await navigator.share({files: [file]}).catch((error) => error.name === 'AbortError' || download(file));
  } else {
    download(file);
  }
}
