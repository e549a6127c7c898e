import type { ShareSettingName } from '@midpath/core';
import { useState, type ReactElement } from 'react';
import { usePaidFeature, useRequest } from '@/hooks';
import { ChangeFailureDialog } from '../changes/ChangeFailureDialog';
import type { UnconfirmedChange } from '../changes/unconfirmedChanges';
import { useSettingChange } from '../changes/useGrantChange';
import { WidenAccessDialog } from '../changes/WidenAccessDialog';
import { SettingSwitches } from '../SettingSwitches';
import type { GrantWithState } from '../useGrants';
import { SendNowCard } from './SendNowCard';

interface GrantSettingsProps {
  grant: GrantWithState;
  change: UnconfirmedChange | undefined;
  scopesHeading: string;
}

export function GrantSettings({ grant, change, scopesHeading }: GrantSettingsProps): ReactElement {
  const { requireUnlocked } = usePaidFeature('sharing');
  const [nameToEnable, setNameToEnable] = useState<ShareSettingName>();
  const [nameToDisable, setNameToDisable] = useState<ShareSettingName>();
  const narrowing = useRequest(useSettingChange(grant));

  function changeSetting(name: ShareSettingName, isOn: boolean): void {
    if (!isOn) {
      setNameToDisable(name);
      void narrowing.run(name, false);
    } else if (requireUnlocked()) setNameToEnable(name);
  }

  return (
    <>
      <SettingSwitches
        settings={grant}
        scopesHeading={scopesHeading}
        pendingName={narrowing.isPending ? nameToDisable : undefined}
        unconfirmedNames={change?.isSending ? undefined : change?.settingNames}
        onChange={changeSetting}
      >
        {grant.state === 'active' && !grant.live && <SendNowCard grant={grant} />}
      </SettingSwitches>
      <ChangeFailureDialog request={narrowing} />
      {nameToEnable && (
        <WidenAccessDialog
          grant={grant}
          name={nameToEnable}
          onClose={() => setNameToEnable(undefined)}
        />
      )}
    </>
  );
}
