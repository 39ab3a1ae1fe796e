const { expo } = require('../app.json');

// The app's own config, with its paths as seen from this folder.
const config = JSON.parse(JSON.stringify(expo).replaceAll('"./', '"../'));

module.exports = { ...config, platforms: ['ios', 'android', 'web'] };
