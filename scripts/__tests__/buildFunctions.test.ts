import { execFileSync } from 'node:child_process';
import { copyFileSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

function readPackages(lockfilePath) {
  return JSON.parse(readFileSync(lockfilePath, 'utf8')).packages;
}

beforeAll(() => {
  execFileSync('npm', ['run', 'build:functions']);
});

it('locks each deployed dependency to the version that the tests use', () => {
  const { '': workspace, ...dependencies } = readPackages('functions/package-lock.json');

  expect(readPackages('package-lock.json')).toMatchObject({
    functions: workspace,
    ...dependencies,
  });
});

it('writes a lockfile that npm finds complete outside the workspace', () => {
  const directory = mkdtempSync(path.join(tmpdir(), 'midpath-functions-'));
  for (const name of ['package.json', 'package-lock.json'])
    copyFileSync(`functions/${name}`, path.join(directory, name));

  const tree = execFileSync('npm', ['ls', '--all', '--package-lock-only', '--offline', '--json'], {
    cwd: directory,
  });
  rmSync(directory, { recursive: true });

  expect(JSON.parse(tree).problems).toBeUndefined();
});

it('gives every deployed function a memory size and an instance limit', () => {
  const script =
    "JSON.stringify(Object.values(require('./functions/lib')).map((item) => item.__endpoint))";

  const endpoints = JSON.parse(execFileSync('node', ['--print', script]));

  expect(endpoints.length).toBeGreaterThan(0);
  expect(
    endpoints.filter(({ availableMemoryMb, maxInstances }) => !availableMemoryMb || !maxInstances),
  ).toEqual([]);
});
