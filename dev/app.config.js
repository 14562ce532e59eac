const { expo } = require("../app.json");

// Metro's view of the app. The native project is always built from the root.
module.exports = {
  name: expo.name,
  slug: expo.slug,
  version: expo.version,
  scheme: expo.scheme,
  userInterfaceStyle: expo.userInterfaceStyle,
  platforms: ["android", "web"],
  android: { package: expo.android.package },
};
