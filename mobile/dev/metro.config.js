const { join } = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.watchFolders = [...config.watchFolders, join(__dirname, '..'), join(__dirname, '../../node_modules')];

module.exports = config;
