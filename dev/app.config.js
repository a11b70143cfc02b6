const path = require('node:path');
const { getConfig } = require('expo/config');

const { exp } = getConfig(path.resolve(__dirname, '..'), { skipPlugins: true, isPublicConfig: true });

/** The app's config plus the browser preview. Native builds use the root project, so icons and plugins are left out. */
module.exports = {
  name: exp.name,
  slug: exp.slug,
  scheme: exp.scheme,
  version: exp.version,
  userInterfaceStyle: exp.userInterfaceStyle,
  extra: { ...exp.extra, router: { sitemap: false } },
  platforms: [...exp.platforms, 'web'],
};
