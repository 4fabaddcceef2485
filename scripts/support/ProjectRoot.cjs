// CommonJS, because Jest cannot read import.meta.
module.exports = require('node:path').resolve(__dirname, '../..');
