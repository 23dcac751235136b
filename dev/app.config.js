const { name, slug, scheme, version, orientation, userInterfaceStyle } =
  require('../app.json').expo;

// Expo Go and the web preview run no config plugins and use no native build settings.
module.exports = {
  name,
  slug,
  scheme,
  version,
  orientation,
  userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
};
