const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The app's source is outside this project root. Metro ignores edits to it unless it is watched.
config.watchFolders = [path.dirname(__dirname)];

module.exports = config;
