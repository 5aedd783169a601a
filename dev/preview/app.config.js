const { version } = require('../../package.json');

module.exports = {
  name: 'Yuato',
  slug: 'yuato',
  scheme: 'yuato',
  version,
  platforms: ['web'],
  web: { output: 'single' },
  experiments: { reactCompiler: true },
};
