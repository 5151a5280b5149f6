const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const clearStaleSiteData = require('./launcher/clearStaleSiteData');

const root = path.dirname(__dirname);
const config = getDefaultConfig(__dirname);

// The app itself lives above this project, beside logs and exports that are no part of it.
config.watchFolders = [root];
const rootPattern = root.replace(/\W/g, '\\$&');
config.resolver.blockList.push(
  new RegExp(`^${rootPattern}/(\\.cache|\\.data|test-results|dev/dist|dev/functions/lib)/`),
);

config.server.enhanceMiddleware = clearStaleSiteData(process.env.DEV_DATA_ID);

module.exports = config;
