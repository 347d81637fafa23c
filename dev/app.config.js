const { name, slug, version, scheme, orientation, userInterfaceStyle, ios, android } =
  require('../app.json').expo;

module.exports = {
  name,
  slug,
  version,
  scheme,
  orientation,
  userInterfaceStyle,
  ios,
  android: { package: android.package },
  platforms: ['ios', 'android', 'web'],
};
