import {randomUUID} from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import {afterAll, jest} from '@jest/globals';
import {boundOn} from '../support/BindingHabits.js';
import {EXECUTED_FOLDER, OLD_ADDON} from './OldPaths.js';

const NODE_PLATFORM = '../../js/platform/index.node.js';
const BINDING = 'sqlite3/lib/sqlite3-binding.js';

const executed = new Set();

// Loaded apart, so that a server that a test starts keeps the current SQLite.
let oldPlatform;
jest.doMock(BINDING, () => require(OLD_ADDON));
jest.isolateModules(() => {
  oldPlatform = require(NODE_PLATFORM);
});
jest.dontMock(BINDING);

async function openDriver(file, options) {
  const driver = await oldPlatform.openDriver(file, options);
  async function execute(sql, params = []) {
    const rows = await driver.execute(
      sql,
      global.BINDING_HABITS ? boundOn(global.BINDING_HABITS, sql, params) : params,
    );
    executed.add(sql);
    return rows;
  }
  return {...driver, execute};
}

jest.doMock(NODE_PLATFORM, () => ({...oldPlatform, openDriver}));

afterAll(() => fs.writeFileSync(path.join(EXECUTED_FOLDER, `${randomUUID()}.json`), JSON.stringify([...executed])));
