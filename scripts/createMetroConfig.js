const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const repositoryRoot = path.dirname(__dirname);
const excludedDirectories = ['server', 'output'].map((name) => path.join(repositoryRoot, name));

/** Returns the configuration of the Expo project at `projectRoot`: the app or its dev entry. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [repositoryRoot];
  config.resolver.blockList = [
    config.resolver.blockList,
    excludedDirectories.map((directory) => new RegExp(`^${escapeRegExp(directory + path.sep)}`)),
  ].flat();
  return config;
}

function escapeRegExp(text) {
  return text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
}

module.exports = { createMetroConfig };
