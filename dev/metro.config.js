const path = require('node:path');

const { metroConfigFor } = require('../scripts/metro-config');

const config = metroConfigFor(__dirname);
config.watchFolders = [path.dirname(__dirname)];

module.exports = config;
