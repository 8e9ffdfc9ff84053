const { expo } = require('../app.json');

// The native project is built from the root, so this leaves out what only a native build reads.
module.exports = {
  ...expo,
  platforms: ['ios', 'web'],
  icon: undefined,
  plugins: [],
  web: { favicon: '../src/assets/icon.png' },
};
