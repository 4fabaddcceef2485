import fc from 'fast-check';
import {createLinking} from '../Shell/Addresses.js';

const PAGE = '/apps/coding/index.html';
const tabs = ['search', 'study'];
const screens = ['codeDetail', 'anyScreen', 'quiz'];
const {getPathFromState, getStateFromPath} = createLinking({pagePath: PAGE, screens, tabs});

const always = (...args) => fc.assert(fc.property(...args), {seed: 2027, numRuns: 300});
const addressOf = (route) => getPathFromState({routes: [{name: 'home'}, route]});

function opened(query) {
  const [home, above] = getStateFromPath(PAGE + query).routes;
  return {tab: home.state.routes[0].name, screen: above?.name, params: above?.params};
}

test.each([
  ['', {name: 'home'}],
  ['?tab=study', {name: 'home', state: {index: 1, routes: tabs.map((name) => ({name}))}}],
  ['?code=E11.9', {name: 'codeDetail', params: {code: 'E119'}}],
  ['?screen=anyScreen', {name: 'anyScreen'}],
  ['?screen=anyScreen&id=12&block=E08-E13', {name: 'anyScreen', params: {id: 12, block: 'E08-E13', unset: undefined}}],
])('"%s" is the address of %j', (query, route) => {
  expect(addressOf(route)).toBe(PAGE + query);
});

test("any screen's plain parameters come back from its address as they were, as a browser holds it", () => {
  const lookalikes = fc.constantFrom('12', '1E5', 'true', 'null', '"a"', '[]', ' 1', '');
  const value = fc.oneof(fc.fullUnicodeString(), lookalikes, fc.integer(), fc.boolean());
  always(fc.record({id: value, code: value, title: value}), (params) => {
    const address = addressOf({name: 'anyScreen', params});
    const {pathname, search} = new URL(address, 'http://localhost');
    expect(pathname + search).toBe(address);
    expect(opened(search)).toEqual({tab: 'search', screen: 'anyScreen', params});
  });
});

test('what the user typed enters no address, and none can put it on a screen', () => {
  const typed = {query: 'hiv', text: 'hiv', filter: 'hiv', note: 'hiv', searchText: 'hiv', rows: ['hiv']};
  expect(addressOf({name: 'anyScreen', params: {id: 1, ...typed}})).toBe(`${PAGE}?screen=anyScreen&id=1`);
  expect(opened('?screen=anyScreen&id=1&note=hiv&rows=["hiv"]').params).toEqual({id: 1});
});

test.each(['?code=E11.9', '?code=e119', '?code=+e11.9,', '?screen=codeDetail&code=E119'])('%s opens E11.9', (query) => {
  expect(opened(query)).toEqual({tab: 'search', screen: 'codeDetail', params: {code: 'E119'}});
});

test.each([
  '?code=',
  '?code=250.00',
  '?code=<b>E11</b>',
  '?code=%E0%A4%A',
  '?screen=codeDetail',
  '?screen=codeRange&lastCode=E13',
  '?screen=nothing',
  '?screen=__proto__&tab=constructor',
  '?screen=home',
  '?screen=quiz&attemptId=a',
  '?utm_source=mail',
])('%s opens Search', (query) => {
  expect(opened(query)).toEqual({tab: 'search'});
});
