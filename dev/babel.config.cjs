// The app's own Babel settings.
module.exports = require('../frontend/babel.config');
