/** These are both imported and required, so Metro would bundle their ES module and CommonJS builds. */
const DUAL_FORMAT_PACKAGES = ['@sentry/core', 'react-hook-form'];

/** Evaluates each module at its first use instead of at launch, and bundles each package once. */
module.exports = function optimizeMetroConfig(config) {
  const { resolveRequest } = config.resolver;
  config.resolver.resolveRequest = (context, moduleName, platform) =>
    (resolveRequest ?? context.resolveRequest)(
      DUAL_FORMAT_PACKAGES.includes(moduleName) ? { ...context, isESMImport: true } : context,
      moduleName,
      platform,
    );
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
};
