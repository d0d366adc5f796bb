const { getConfig } = require('expo/config');
const path = require('node:path');

const { name, slug, scheme, version, userInterfaceStyle } = getConfig(path.dirname(__dirname)).exp;

// The slug and scheme let a development build of the app open this project.
module.exports = {
  name,
  slug,
  scheme,
  version,
  userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
};
