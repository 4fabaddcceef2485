import {openBrowserDriver} from './BrowserDriver.js';

// This file is an entry of its own, so the database opens while the browser is still parsing the app.
const unclaimed = [openBrowserDriver()];
// Whoever claims it hears of a failure.
unclaimed[0].catch(() => {});

export const claimDriver = () => unclaimed.pop() ?? openBrowserDriver();
