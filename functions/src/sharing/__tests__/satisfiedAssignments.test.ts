import { DEFAULT_SHARE_SETTINGS } from '@midpath/core';
import { buildSeedRow } from '@dev/sampleData/seedRow';
import { deleteSatisfiedAssignments } from '../assignments';
import { changeShareSetting } from '../changeShareSetting';
import { sendCopies } from '../sendCopies';
import { createSharingFixture, GRANT_REQUEST, PROVIDER, TODAY, UID } from './sharingFixture';

const SCOPES = { ...DEFAULT_SHARE_SETTINGS.scopes, assessments: true };

/** Seeds an assignment, and a later response that names `assignmentId`. */
async function createFixture(grant, assignmentId = 'from-another-provider') {
  const fixture = await createSharingFixture({
    grant,
    buildExtraRows: (context) => [
      buildSeedRow(context, 'assessmentAssignments', 'assignment', {
        assessmentId: 'phq-9',
        providerId: PROVIDER.id,
      }),
      buildSeedRow(context, 'assessmentResponses', 'response', {
        assessmentId: 'phq-9',
        assignmentId,
        date: TODAY,
        completedAt: context.now,
      }),
    ],
  });
  const isListed = async () =>
    (await fixture.listDocuments('assessmentAssignments'))[0].deletedAt === null;
  return { ...fixture, isListed };
}

it.each([
  ['the response names it', { scopes: SCOPES }, 'assignment'],
  ['the assessments scope is off', {}, 'other'],
  ['the response has not been sent', { scopes: SCOPES, live: false }, 'other'],
])('keeps an assignment listed when %s', async (_description, grant, assignmentId) => {
  const { server, isListed } = await createFixture(grant, assignmentId);

  await deleteSatisfiedAssignments(server, UID);

  expect(await isListed()).toBe(true);
});

it('deletes the assignment when the assessments scope is turned on', async () => {
  const { server, isListed } = await createFixture({});

  await changeShareSetting(server, UID, { ...GRANT_REQUEST, name: 'assessments', isOn: true });

  expect(await isListed()).toBe(false);
});

it('deletes the assignment when the response is sent', async () => {
  const { server, isListed } = await createFixture({ scopes: SCOPES, live: false });

  await sendCopies(server, UID, GRANT_REQUEST);

  expect(await isListed()).toBe(false);
});
