import {dotted, isStoredCode, undotted} from '../codes/CodeText.js';

// What a user typed must not reach the browser's history, a bookmark or a host's log.
const TYPED_TEXT = /text|query|search|filter|note/i;
const LONGEST_VALUE = 200;

const isPlain = (value) =>
  typeof value === 'string' ? value.length <= LONGEST_VALUE : typeof value === 'boolean' || Number.isFinite(value);

const addressable = (entries) => entries.filter(([name, value]) => !TYPED_TEXT.test(name) && isPlain(value));

function readValue(text) {
  try {
    return JSON.parse(text);
  } catch {
    return text;
  }
}

// A string is quoted only where it would be read back as something else, as "12" would.
const writeValue = (value) => (readValue(String(value)) === value ? String(value) : JSON.stringify(value));

const focusedRoute = ({routes, index = routes.length - 1}) => routes[index];

/**
 * React Navigation's linking options, for the page at `pagePath` and the names of the stack's `screens` and of the
 * `tabs`. An address is that page with a query, which a host of static files ignores: ?tab=study, ?code=E11.9, or
 * ?screen=NAME with the screen's parameters. Whatever an address opens has the tabs beneath it.
 */
export function createLinking({pagePath, screens, tabs}) {
  function fieldsOf({name, params, state}) {
    if (name === 'home') {
      const tab = state ? focusedRoute(state).name : tabs[0];
      return tab === tabs[0] ? {} : {tab};
    }
    return name === 'codeDetail' ? {...params, code: dotted(params.code)} : {screen: name, ...params};
  }

  function routesAboveTabs({screen = 'codeDetail', ...params}) {
    if (screen === 'codeDetail' || screen === 'codeRange') {
      const code = typeof params.code === 'string' && undotted(params.code);
      return isStoredCode(code) ? [{name: screen, params: {...params, code}}] : [];
    }
    // A quiz is resumed from the tabs, so that the browser's Back has somewhere to go and can be asked about.
    return screens.includes(screen) && screen !== 'quiz' ? [{name: screen, params}] : [];
  }

  function getPathFromState(state) {
    const fields = addressable(Object.entries(fieldsOf(focusedRoute(state))));
    const query = String(new URLSearchParams(fields.map(([name, value]) => [name, writeValue(value)])));
    return query ? `${pagePath}?${query}` : pagePath;
  }

  function getStateFromPath(path) {
    const query = new URLSearchParams(path.replace(/^[^?]*/, ''));
    const fields = Object.fromEntries(addressable([...query].map(([name, text]) => [name, readValue(text)])));
    const tab = tabs.includes(fields.tab) ? fields.tab : tabs[0];
    // Under one key, the tabs keep what they hold as Back and Forward move between addresses.
    const home = {key: 'home', name: 'home', state: {routes: [{name: tab}]}};
    const above = routesAboveTabs(fields).map((route) => ({...route, path: getPathFromState({routes: [route]})}));
    return {routes: [home, ...above]};
  }

  return {enabled: pagePath !== null, prefixes: [], getPathFromState, getStateFromPath};
}
