import { parseArgs } from 'node:util';
import { connectToProject } from './support/connectToProject';
import { publishCatalogues } from './support/publishCatalogues';
import { runCommand } from './support/runCommand';

runCommand(async () => {
  const { values } = parseArgs({ options: { project: { type: 'string' } } });
  const { database, projectId } = connectToProject(values.project);
  console.log(`Published ${await publishCatalogues(database)} documents to ${projectId}.`);
});
