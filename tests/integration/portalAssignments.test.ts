import { buildAssessmentResponse, buildCreateEdit, DEFAULT_SHARE_SETTINGS } from '@midpath/core';
import { getAssessment } from '@content/assessmentCatalogue';
import { buildSampleGrantRow } from '@dev/sharing/sampleRows';
import { connectClientAndProvider, signInAsNewProvider } from '@tests/support/portal';
import { waitUntil } from '@tests/support/waitUntil';

const GRANT = { scopes: { ...DEFAULT_SHARE_SETTINGS.scopes, assessments: true } };

/** Returns the provider's assignments afterwards. */
async function assignGad7(portal, client) {
  await portal.callFunction('assignAssessment', { clientId: client.uid, assessmentId: 'gad-7' });
  return portal.listAssignments(await portal.getGrant(client.uid));
}

it('lists an assessment that the provider assigned', async () => {
  const { portal, client } = await connectClientAndProvider({ grant: GRANT });

  expect(await assignGad7(portal, client)).toMatchObject([
    { userId: client.uid, assessmentId: 'gad-7', providerName: portal.provider.name },
  ]);
});

it('removes a second provider’s assignment when they can read the result of the first', async () => {
  const { portal, client } = await connectClientAndProvider({ grant: GRANT });
  const secondPortal = await signInAsNewProvider();
  await client.server.seedRows([buildSampleGrantRow(client, secondPortal.provider, GRANT)]);
  const [assignment] = await assignGad7(portal, client);
  await assignGad7(secondPortal, client);
  const completion = {
    answers: Array(7).fill(0),
    assignment,
    date: client.today,
    completedAt: Date.now(),
  };
  const response = buildAssessmentResponse(getAssessment('gad-7'), completion);

  await client.saveEdits([buildCreateEdit('assessmentResponses', 'response', response)]);

  const secondGrant = await secondPortal.getGrant(client.uid);
  await waitUntil(async () => expect(await secondPortal.listAssignments(secondGrant)).toEqual([]));
});
