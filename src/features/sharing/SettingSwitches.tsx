import { SHARE_SCOPES, type ShareSettingName, type ShareSettings } from '@midpath/core';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup, SectionHeader, SwitchRow } from '@/components/ui';

interface SettingSwitchesProps {
  settings: ShareSettings;
  scopesHeading: string;
  /** The setting whose change is being sent. */
  pendingName?: ShareSettingName;
  unconfirmedNames?: ShareSettingName[];
  onChange: (name: ShareSettingName, isOn: boolean) => void;
  /** Shown between the live link and the scopes. */
  children?: ReactNode;
}

export function SettingSwitches({
  settings,
  scopesHeading,
  pendingName,
  unconfirmedNames = [],
  onChange,
  children,
}: SettingSwitchesProps): ReactElement {
  const { t } = useTranslation('sharing');

  function describeSetting(name: ShareSettingName): string {
    if (name === pendingName) return t('settings.saving');
    if (unconfirmedNames.includes(name)) return t('unconfirmed.title');
    if (name !== 'live') return t(`scopeDescriptions.${name}`);
    return settings.live ? t('settings.liveOn') : t('settings.liveOff');
  }

  return (
    <>
      <RowGroup>
        <SwitchRow
          icon="sync-outline"
          tone={settings.live ? 'info' : 'neutral'}
          title={t('settings.live')}
          subtitle={describeSetting('live')}
          isOn={settings.live}
          disabled={pendingName !== undefined}
          onChange={(isOn) => onChange('live', isOn)}
        />
      </RowGroup>
      {children}
      <SectionHeader title={scopesHeading} />
      <RowGroup>
        {SHARE_SCOPES.map((scope) => (
          <SwitchRow
            key={scope}
            title={t(`scopes.${scope}`)}
            subtitle={describeSetting(scope)}
            isOn={settings.scopes[scope]}
            disabled={pendingName !== undefined}
            onChange={(isOn) => onChange(scope, isOn)}
          />
        ))}
      </RowGroup>
    </>
  );
}
