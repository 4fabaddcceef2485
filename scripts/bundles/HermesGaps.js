import {visitSource} from '../support/SourceCode.js';

const words = (text) => new Set(text.trim().split(/\s+/));

// From lib/VM/JSLib of Hermes 250829098 and Libraries/Core of React Native 0.86. Read them again on an upgrade.
// Not there: TextDecoder, structuredClone, crypto, Buffer, ReadableStream, WebAssembly, Iterator, document.
const GLOBALS = words(`
  Array ArrayBuffer BigInt Boolean DataView Date Function Intl JSON Map Math Number Object Promise Proxy Reflect RegExp
  Set String Symbol TextEncoder WeakMap WeakRef WeakSet
  AggregateError Error EvalError RangeError ReferenceError SyntaxError TypeError URIError
  Int8Array Int16Array Int32Array Uint8Array Uint8ClampedArray Uint16Array Uint32Array Float32Array Float64Array
  Infinity NaN undefined globalThis isFinite isNaN parseFloat parseInt atob btoa escape unescape
  decodeURI decodeURIComponent encodeURI encodeURIComponent
  __DEV__ global require console performance process queueMicrotask
  setTimeout clearTimeout setInterval clearInterval setImmediate clearImmediate
  requestAnimationFrame cancelAnimationFrame requestIdleCallback cancelIdleCallback
  fetch Headers Request Response XMLHttpRequest FormData Blob File FileReader URL URLSearchParams WebSocket
  AbortController AbortSignal
`);

const MISSING_STATICS = words(`
  Object.groupBy Map.groupBy Array.fromAsync RegExp.escape JSON.rawJSON Math.sumPrecise Math.f16round
  Uint8Array.fromBase64 Uint8Array.fromHex Symbol.dispose Symbol.asyncDispose Symbol.species
  Intl.DisplayNames Intl.DurationFormat Intl.ListFormat Intl.Locale Intl.PluralRules Intl.RelativeTimeFormat
  Intl.Segmenter AbortSignal.abort AbortSignal.any AbortSignal.timeout URL.canParse URL.parse
`);

const MISSING_METHODS = words('toSorted getOrInsert getOrInsertComputed throwIfAborted getReader');

// An iterator has only next(), so these are caught where they follow a call that makes one.
const ITERATOR_SOURCES = words('keys values entries matchAll');
const ITERATOR_HELPERS = words('map filter flatMap reduce forEach some every find take drop toArray');

const makesIterator = ({callee}) => ITERATOR_SOURCES.has(callee?.property?.name) && callee.object.name !== 'Object';

/** Lists, as "file:line name", each use in a source file of a built-in that the phone does not have. */
export function findHermesGaps(file) {
  const gaps = [];
  const report = (node, name) => gaps.push(`${file}:${node.loc.start.line} ${name}`);
  visitSource(file, {
    Program({scope}) {
      for (const [name, node] of Object.entries(scope.globals)) {
        if (!GLOBALS.has(name)) {
          report(node, name);
        }
      }
    },
    'MemberExpression|OptionalMemberExpression'({node: {object, property}}) {
      const path = `${object.name}.${property.name}`;
      if (MISSING_STATICS.has(path)) {
        report(property, path);
      } else if (MISSING_METHODS.has(property.name) || (ITERATOR_HELPERS.has(property.name) && makesIterator(object))) {
        report(property, `.${property.name}()`);
      }
    },
  });
  return gaps;
}
