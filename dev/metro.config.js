const { createMetroConfig } = require('../app/create-metro-config');

module.exports = createMetroConfig(__dirname);
