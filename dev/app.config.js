const { name, slug, version } = require('../app.json').expo;

module.exports = {
  name,
  slug,
  version,
  platforms: ['web'],
  web: { output: 'single' },
};
