import { execFileSync } from 'node:child_process';
import { disableUrlCache } from '@/services/backend/withoutUrlCache';

const APP_DELEGATE = execFileSync(
  'tar',
  ['-xzOf', 'node_modules/expo/template.tgz', 'package/ios/HelloWorld/AppDelegate.swift'],
  { encoding: 'utf8' },
);

it('replaces the shared URL cache before React Native starts in Expo’s template', () => {
  expect(disableUrlCache(APP_DELEGATE)).toMatch(
    /didFinishLaunchingWithOptions.*URLCache\.shared = URLCache\(.*diskCapacity: 0.*startReactNative/s,
  );
});

it('changes nothing on a second prebuild', () => {
  const appDelegate = disableUrlCache(APP_DELEGATE);

  expect(disableUrlCache(appDelegate)).toBe(appDelegate);
});

it('fails the prebuild if the template has changed', () => {
  expect(() => disableUrlCache('class AppDelegate {}')).toThrow('Failed to match');
});
