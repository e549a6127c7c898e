import { CodeGenerator, withAppDelegate, type ConfigPlugin } from 'expo/config-plugins';

/** The first statement also removes what an earlier release left in the cache. */
const SWIFT_STATEMENTS = [
  '    URLCache.shared.removeAllCachedResponses()',
  '    URLCache.shared = URLCache(memoryCapacity: 0, diskCapacity: 0, directory: nil)',
];

/** Adds the statements before React Native starts. Throws if `appDelegate` is not Expo's Swift template. */
export function disableUrlCache(appDelegate: string): string {
  return CodeGenerator.mergeContents({
    src: appDelegate,
    newSrc: SWIFT_STATEMENTS.join('\n'),
    tag: 'midpath-url-cache',
    anchor: /let delegate = ReactNativeDelegate\(\)/,
    offset: 0,
    comment: '//',
  }).contents;
}

/**
 * A config plugin. On iOS, Expo's `fetch` ignores the `cache` option and uses the shared `URLCache`,
 * which can keep requests and responses on disk in plain text.
 */
const withoutUrlCache: ConfigPlugin = (config) =>
  withAppDelegate(config, (appDelegateConfig) => {
    const { modResults } = appDelegateConfig;
    return {
      ...appDelegateConfig,
      modResults: { ...modResults, contents: disableUrlCache(modResults.contents) },
    };
  });

export default withoutUrlCache;
