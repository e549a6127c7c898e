import type { ShareSettingName } from '@midpath/core';
import { useState, type ReactElement } from 'react';
import { usePaidFeature, useRequest, useServerChange } from '@/hooks';
import { useServices } from '@/services';
import { SettingSwitches } from '../SettingSwitches';
import { GRANT_COLLECTIONS, type GrantWithState } from '../useGrants';
import { ChangeFailureDialog } from './ChangeFailureDialog';
import { SendNowCard } from './SendNowCard';

export function GrantSettings({
  grant,
  scopesHeading,
}: {
  grant: GrantWithState;
  scopesHeading: string;
}): ReactElement {
  const { backend } = useServices();
  const { isUnlocked, openPaywall } = usePaidFeature('sharing');
  const [changedName, setChangedName] = useState<ShareSettingName>();
  const sendChange = useServerChange(GRANT_COLLECTIONS);
  const change = useRequest((name: ShareSettingName, isOn: boolean) =>
    sendChange(() =>
      backend.callFunction('changeShareSetting', { providerId: grant.providerId, name, isOn }),
    ),
  );

  function changeSetting(name: ShareSettingName, isOn: boolean): void {
    if (isOn && !isUnlocked) return openPaywall();
    setChangedName(name);
    void change.run(name, isOn);
  }

  return (
    <>
      <SettingSwitches
        settings={grant}
        scopesHeading={scopesHeading}
        pendingName={change.isPending ? changedName : undefined}
        onChange={changeSetting}
      >
        {grant.state === 'active' && !grant.live && <SendNowCard grant={grant} />}
      </SettingSwitches>
      <ChangeFailureDialog request={change} />
    </>
  );
}
