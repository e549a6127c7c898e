import { parseArgs } from 'node:util';
import { connectToProject } from './support/connectToProject';
import { createProvider } from './support/createProvider';
import { runCommand } from './support/runCommand';

// Usage: npm run create:provider -- --project <id> --account <uid> --name <name> --role <role> [--npi <npi>]
runCommand(async () => {
  const { values } = parseArgs({
    options: {
      project: { type: 'string' },
      account: { type: 'string' },
      name: { type: 'string' },
      role: { type: 'string' },
      npi: { type: 'string' },
    },
  });
  const provider = await createProvider(connectToProject(values.project), values);
  console.log(
    `Account ${provider.portalAccountId} is now provider ${provider.id}, ${provider.name}.`,
  );
});
