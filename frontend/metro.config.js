// Expo's Metro settings, plus the website's compressed fonts.
const { getDefaultConfig } = require('expo/metro-config');

// The working directory rather than this folder, so that the dev workspace can share the file.
const config = getDefaultConfig(process.cwd());
config.resolver.assetExts.push('woff2');

module.exports = config;
