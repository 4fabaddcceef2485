import {splitAtCodes} from '../codes/CodeMentions.js';

/** The route and parameters that open an ancestor, a block or a chapter. A group's title ends with its range. */
export function routeOfLevel({level, name, title}) {
  if (level === 'code') {
    return ['codeDetail', {code: name}];
  }
  const {code = name, lastCode = code} =
    splitAtCodes(title)
      .filter((part) => part.code)
      .pop() ?? {};
  return ['codeRange', {code, lastCode}];
}
