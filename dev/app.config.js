const rootConfig = require('../app.json');

// Paths in app.json are relative to the repository root.
module.exports = JSON.parse(JSON.stringify(rootConfig.expo).replaceAll('"./', '"../'));
