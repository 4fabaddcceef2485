import {eventually} from './OpenApp.js';

/** The undotted codes that the Search tab has drawn, in order. */
export const listedCodes = (app) =>
  app
    .id('search-results')
    .getByTestId(/^code-/)
    .evaluateAll((rows) => rows.map((row) => row.dataset.testid.replace('code-', '')));

export const expectFirst = (app, code) => eventually(async () => expect((await listedCodes(app))[0]).toBe(code));
