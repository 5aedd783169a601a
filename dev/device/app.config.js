const path = require('node:path');

const { getConfig } = require('expo/config');

// The development build is compiled from the root project; this project only serves its JavaScript.
const { name, slug, scheme, version, platforms, orientation, userInterfaceStyle, extra } =
  getConfig(path.join(__dirname, '../..')).exp;

module.exports = {
  name,
  slug,
  scheme,
  version,
  platforms,
  orientation,
  userInterfaceStyle,
  extra,
  experiments: { reactCompiler: true },
};
