const {execFileSync} = require('node:child_process');
const {getDefaultConfig} = require('@react-native/metro-config');

// The app imports build/bundled.json, so every way of starting Metro needs it to be current.
execFileSync(process.execPath, ['scripts/PrepareMetro.js', ...process.argv], {cwd: __dirname, stdio: 'inherit'});

module.exports = getDefaultConfig(__dirname);
