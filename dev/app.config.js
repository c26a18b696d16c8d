const { name, slug, version, userInterfaceStyle } = require("../app.json").expo;

module.exports = {
  name,
  slug,
  version,
  userInterfaceStyle,
  platforms: ["ios", "android", "web"],
  web: { favicon: "../assets/splash-icon.png" },
};
