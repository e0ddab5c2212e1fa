const { expo } = require('../app.json');

const { name, slug, version, userInterfaceStyle, experiments } = expo;

module.exports = {
  name,
  slug,
  version,
  userInterfaceStyle,
  experiments,
  platforms: [...expo.platforms, 'web'],
  web: { favicon: `../${expo.icon}` },
};
