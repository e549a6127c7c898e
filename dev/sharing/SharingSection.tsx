import { getRowPath } from '@midpath/core';
import { doc, getDoc } from 'firebase/firestore/lite';
import { useState, type ReactElement } from 'react';
import { Card, ChipGroup, Text } from '@/components/ui';
import { getBackendAddress } from '../environment';
import { DevAction, type DevSectionProps } from '../panel/DevAction';
import { describeReadableData } from './describeReadableData';
import { signInAsProvider, type PortalClient } from './PortalClient';
import { SAMPLE_PROVIDERS, SAMPLE_THERAPIST } from './sampleProviders';

/** Acts as a provider of the signed-in account. */
export function SharingSection({ services, uid }: DevSectionProps): ReactElement {
  const [provider, setProvider] = useState(SAMPLE_THERAPIST);

  function openPortal(): Promise<PortalClient> {
    return signInAsProvider(getBackendAddress(), provider);
  }

  async function issueCode(): Promise<string> {
    const portal = await openPortal();
    return (await portal.callFunction('createProviderCode', null)).code;
  }

  async function acceptInvite(): Promise<string> {
    const grantPath = getRowPath(uid, 'shareGrants', provider.id);
    const code = (await getDoc(doc(services.adminFirestore, grantPath))).get('invite.code');
    if (!code) return 'This account has no pending invite to this provider.';
    const portal = await openPortal();
    await portal.callFunction('acceptClientInvite', { code });
    return 'Accepted.';
  }

  async function assignAssessment(): Promise<string> {
    const portal = await openPortal();
    await portal.callFunction('assignAssessment', { clientId: uid, assessmentId: 'phq-9' });
    return 'Assigned. Open Assessments to see it.';
  }

  return (
    <Card title="Provider portal">
      <ChipGroup
        label="Provider"
        options={SAMPLE_PROVIDERS.map((value) => ({ value, label: value.name }))}
        value={provider}
        onChange={setProvider}
      />
      <DevAction label="Issue an invite code" action={issueCode} />
      <DevAction label="Accept the pending invite" action={acceptInvite} />
      <DevAction
        label="Read what is shared"
        action={async () => describeReadableData(await openPortal(), uid)}
      />
      <DevAction label="Assign the PHQ-9" action={assignAssessment} />
      <Text variant="caption" tone="secondary">
        In the registry search, “sample” finds these providers, and “outage” fails.
      </Text>
    </Card>
  );
}
