import { parseArgs } from 'node:util';
import { DEFAULT_FEED_URLS } from './meditations/defaultFeeds';
import { importCatalogue } from './meditations/importCatalogue';
import { PUBLISHER_PERMISSIONS } from './meditations/permissions';
import { connectToProject } from './support/connectToProject';
import { runCommand } from './support/runCommand';

runCommand(async () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      project: { type: 'string' },
      'dry-run': { type: 'boolean', default: false },
      prune: { type: 'boolean', default: false },
    },
  });
  const { database, projectId } = connectToProject(values.project);
  await importCatalogue({
    database,
    projectId,
    locations: positionals.length > 0 ? positionals : DEFAULT_FEED_URLS,
    permissions: PUBLISHER_PERMISSIONS,
    isDryRun: values['dry-run'],
    shouldPrune: values.prune,
    writeLine: console.log,
  });
});
