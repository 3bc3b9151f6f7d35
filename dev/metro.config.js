const path = require('node:path');
const { mergeConfig } = require('@react-native/metro-config');
const phoneConfig = require('../metro.config');
const { servePreviewFile } = require('./preview/servePreviewFile');

/** Selects the preview's renderer. Phone bundles resolve as usual. */
function resolveRequest(context, moduleName, platform) {
  if (platform !== 'web') {
    return context.resolveRequest(context, moduleName, platform);
  }
  return context.resolveRequest(
    { ...context, preferNativePlatform: false },
    moduleName === 'react-native' ? 'react-native-web' : moduleName,
    platform,
  );
}

module.exports = mergeConfig(phoneConfig, {
  projectRoot: path.dirname(__dirname),
  resolver: {
    platforms: [...phoneConfig.resolver.platforms, 'web'],
    resolveRequest,
  },
  server: {
    enhanceMiddleware: metroMiddleware => (request, response, next) =>
      servePreviewFile(request, response, () =>
        metroMiddleware(request, response, next),
      ),
  },
});
