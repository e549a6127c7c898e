type Dependencies = Record<string, string>;

interface LockedPackage {
  name?: string;
  version?: string;
  dependencies?: Dependencies;
  optionalDependencies?: Dependencies;
  peerDependencies?: Dependencies;
  peerDependenciesMeta?: Record<string, { optional?: boolean }>;
}

/** npm's lockfile, version 3. `packages` is keyed by directory. */
export interface Lockfile {
  name?: string;
  version?: string;
  packages: Record<string, LockedPackage>;
}

function listDependencyNames(lockedPackage: LockedPackage): string[] {
  const {
    dependencies,
    optionalDependencies,
    peerDependencies = {},
    peerDependenciesMeta,
  } = lockedPackage;
  const peerNames = Object.keys(peerDependencies).filter(
    (name) => !peerDependenciesMeta?.[name]?.optional,
  );
  return [...Object.keys({ ...dependencies, ...optionalDependencies }), ...peerNames];
}

/** Searches each enclosing `node_modules`, as Node does. */
function resolveDirectory(
  { packages }: Lockfile,
  dependentDirectory: string,
  name: string,
): string | undefined {
  const segments = dependentDirectory.split('/');
  return [...segments.keys(), segments.length]
    .map((length) => [...segments.slice(0, length), 'node_modules', name].join('/'))
    .findLast((directory) => directory in packages);
}

/** Returns a lockfile that installs one workspace on its own, with the versions of `lockfile`. */
export function extractWorkspaceLockfile(lockfile: Lockfile, workspaceDirectory: string): Lockfile {
  const packages: Lockfile['packages'] = {};
  // Iterating over a set also visits the items that are added meanwhile.
  const directories = new Set([workspaceDirectory]);
  for (const directory of directories) {
    if (directory.startsWith(`${workspaceDirectory}/`)) {
      throw new Error(
        `${directory} must be hoisted: use one version range in both package.json files`,
      );
    }
    const lockedPackage = lockfile.packages[directory] ?? {};
    packages[directory === workspaceDirectory ? '' : directory] = lockedPackage;
    for (const name of listDependencyNames(lockedPackage)) {
      const dependencyDirectory = resolveDirectory(lockfile, directory, name);
      if (dependencyDirectory) directories.add(dependencyDirectory);
    }
  }
  return { ...lockfile, name: packages['']?.name, version: packages['']?.version, packages };
}
