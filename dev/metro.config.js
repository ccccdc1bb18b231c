const { createMetroConfig } = require('@raseef/config/metro');

module.exports = createMetroConfig(__dirname);
