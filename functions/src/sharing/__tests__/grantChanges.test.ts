import { buildSeedRow } from '@dev/sampleData/seedRow';
import { SAMPLE_CLINIC } from '@dev/sharing/sampleProviders';
import { buildSampleGrantRow } from '@dev/sharing/sampleRows';
import { assignAssessment } from '../assignments';
import { changeShareSetting } from '../changeShareSetting';
import { revokeAllGrants } from '../revokeAllGrants';
import { revokeGrant } from '../revokeGrant';
import { updatePausedGrants } from '../updatePausedGrants';
import {
  createSharingFixture,
  expectRefusal,
  GRANT_REQUEST,
  PROVIDER,
  UID,
} from './sharingFixture';

function changeSetting(server, name, isOn) {
  return changeShareSetting(server, UID, { ...GRANT_REQUEST, name, isOn });
}

function assignPhq9(server) {
  return assignAssessment(server, PROVIDER, { clientId: UID, assessmentId: 'phq-9' });
}

function buildCompletedAssignmentRows(context) {
  return [
    buildSeedRow(context, 'assessmentAssignments', 'completed', {
      assessmentId: 'phq-9',
      providerId: PROVIDER.id,
    }),
    buildSeedRow(context, 'assessmentResponses', 'response', {
      assignedBy: PROVIDER.id,
      assignmentId: 'completed',
    }),
  ];
}

describe('changeShareSetting', () => {
  it('changes only the named setting', async () => {
    const { server, readGrant } = await createSharingFixture({ grant: {} });

    await changeSetting(server, 'card', false);
    await changeSetting(server, 'assessments', true);

    expect(await readGrant()).toMatchObject({
      live: true,
      scopes: { card: false, journal: false, assessments: true, analytics: false },
    });
  });

  it('narrows access without an entitlement', async () => {
    const { server, readGrant } = await createSharingFixture({
      grant: {},
      subscription: 'expired',
    });

    await changeSetting(server, 'card', false);

    expect((await readGrant()).scopes.card).toBe(false);
  });

  it('refuses to widen access without an entitlement', async () => {
    const { server } = await createSharingFixture({ grant: {}, subscription: 'expired' });

    await expectRefusal(changeSetting(server, 'journal', true), 'notEntitled');
  });

  it('refuses to change a revoked grant', async () => {
    const { server } = await createSharingFixture({ grant: { status: 'revoked' } });

    await expectRefusal(changeSetting(server, 'journal', true), 'grantChanged');
  });
});

describe('assignAssessment', () => {
  it('does not repeat an assignment that is still open', async () => {
    const { server, listDocuments } = await createSharingFixture({ grant: {} });

    await assignPhq9(server);
    await assignPhq9(server);

    expect(await listDocuments('assessmentAssignments')).toHaveLength(1);
  });

  it('assigns an assessment again after it was completed', async () => {
    const { server, listDocuments } = await createSharingFixture({
      grant: {},
      buildExtraRows: buildCompletedAssignmentRows,
    });

    await assignPhq9(server);

    expect(await listDocuments('assessmentAssignments')).toHaveLength(2);
  });

  it.each([
    ['no grant', {}, 'notShared'],
    ['a pending grant', { grant: { status: 'pending' } }, 'notShared'],
    ['a revoked grant', { grant: { status: 'revoked' } }, 'notShared'],
    ['a paused grant', { grant: {}, subscription: 'expired' }, 'sharingPaused'],
  ])('refuses a provider with %s', async (_description, options, reason) => {
    const { server } = await createSharingFixture(options);

    await expectRefusal(assignPhq9(server), reason);
  });
});

describe('revokeGrant', () => {
  it('deletes open and completed assignments', async () => {
    const { server, listDocuments } = await createSharingFixture({
      grant: {},
      buildExtraRows: buildCompletedAssignmentRows,
    });
    await assignPhq9(server);

    await revokeGrant(server, UID, GRANT_REQUEST);

    const assignments = await listDocuments('assessmentAssignments');
    expect(assignments).toMatchObject(Array(2).fill({ deletedAt: expect.any(Number) }));
  });

  it.each([
    ['active', 'stopped'],
    ['pending', 'inviteCancelled'],
  ])(
    'gives a grant with status=%s the endReason %s, also on a retry',
    async (status, endReason) => {
      const { server, readGrant } = await createSharingFixture({ grant: { status } });

      await revokeGrant(server, UID, GRANT_REQUEST);
      await revokeGrant(server, UID, GRANT_REQUEST);

      expect(await readGrant()).toMatchObject({ status: 'revoked', endReason });
    },
  );
});

describe('revokeAllGrants', () => {
  it('revokes active and pending grants', async () => {
    const { server, listDocuments } = await createSharingFixture({
      grant: {},
      buildExtraRows: (context) => [
        buildSampleGrantRow(context, SAMPLE_CLINIC, { status: 'pending' }),
      ],
    });

    await revokeAllGrants(server, UID);

    const grants = await listDocuments('shareGrants');
    expect(grants.map(({ status }) => status)).toEqual(['revoked', 'revoked']);
  });
});

describe('updatePausedGrants', () => {
  it('creates nothing for a deleted account', async () => {
    const { server } = await createSharingFixture({ grant: {} });
    const userReference = server.database.doc(`users/${UID}`);
    await server.database.recursiveDelete(userReference);

    await updatePausedGrants(server, UID);

    expect(await userReference.listCollections()).toEqual([]);
  });
});
