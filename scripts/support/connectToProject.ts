import { initializeApp } from 'firebase-admin/app';
import { createServerContext, type ServerContext } from '../../functions/src/shared/ServerContext';
import { CommandError } from './runCommand';

/** Firebase reserves this prefix for projects that exist only in the emulators. */
export function isEmulatorProject(projectId: string): boolean {
  return projectId.startsWith('demo-');
}

/**
 * Connects an operator script to `projectId` with Application Default Credentials. For an emulator
 * project, `npm run emulator -- <script>` sets the variables that the Admin SDK reads.
 */
export function connectToProject(
  projectId: string | undefined,
): ServerContext & { projectId: string } {
  if (!projectId)
    throw new CommandError(
      'Pass --project <Firebase project id>, or run this through: npm run emulator -- <script>',
    );
  if (isEmulatorProject(projectId) !== Boolean(process.env.FIRESTORE_EMULATOR_HOST)) {
    throw new CommandError(
      `FIRESTORE_EMULATOR_HOST must be set for a demo- project and for no other; --project is ${projectId}.`,
    );
  }
  return { ...createServerContext(initializeApp({ projectId })), projectId };
}
