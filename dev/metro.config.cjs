// The app's own bundler settings.
module.exports = require('../frontend/metro.config');
