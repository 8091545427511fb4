const { expo } = require('../app.json');

// The app's configuration, with asset paths relative to this directory and with the web platform,
// which only the screenshot script uses.
module.exports = {
  ...JSON.parse(JSON.stringify(expo).replaceAll('./assets/', '../assets/')),
  platforms: [...expo.platforms, 'web'],
  extra: { apiPort: process.env.PORT ?? '8000' },
};
