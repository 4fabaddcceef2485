// The database opens while the browser fetches and runs the app.
import '../js/platform/browser/BrowserDriver.js';

import(/* webpackChunkName: "main" */ '../index.web.js');
