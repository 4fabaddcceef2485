import {eventually} from './OpenApp.js';

/** The undotted codes that a list has drawn, in order. */
export const listedCodes = (app, list = 'search-results') =>
  app
    .id(list)
    .getByTestId(/^code-/)
    .evaluateAll((rows) => rows.map((row) => row.dataset.testid.replace('code-', '')));

export const expectFirst = (app, code) => eventually(async () => expect((await listedCodes(app))[0]).toBe(code));
