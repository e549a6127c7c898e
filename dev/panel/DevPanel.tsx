import { useEffect, useState, type ReactElement } from 'react';
import { Card, RowGroup, SwitchRow, Title } from '@/components/ui';
import type { DevServices } from '../createDevServices';
import { MeditationsSection } from '../meditations/MeditationsSection';
import { RemindersSection } from '../reminders/RemindersSection';
import { SharingSection } from '../sharing/SharingSection';
import { SubscriptionSection } from '../subscription/SubscriptionSection';
import { VoiceSection } from '../voice/VoiceSection';
import { DevAction } from './DevAction';
import { signInAsTestLogin } from './signInAsTestLogin';

const ACCOUNT_SECTIONS = [
  SubscriptionSection,
  SharingSection,
  VoiceSection,
  RemindersSection,
  MeditationsSection,
];

interface DevPanelProps {
  services: DevServices;
  textScale: number;
  onChangeTextScale: (textScale: number) => void;
}

export function DevPanel({ services, textScale, onChangeTextScale }: DevPanelProps): ReactElement {
  const [uid, setUid] = useState<string | null>(null);
  const [isOnline, setIsOnline] = useState(true);
  useEffect(() => services.backend.auth.observeUid(setUid), [services]);
  useEffect(() => services.network.observeOnline(setIsOnline), [services]);

  return (
    <>
      <Title>Dev panel</Title>
      <Card title="Test logins">
        <DevAction label="New account" action={() => signInAsTestLogin(services, 'new')} />
        <DevAction label="Free account" action={() => signInAsTestLogin(services, 'free')} />
        <DevAction
          label="Subscriber, 90 days of history"
          action={() => signInAsTestLogin(services, 'subscriber')}
        />
        <DevAction
          label="Expired subscriber"
          action={() => signInAsTestLogin(services, 'expired')}
        />
      </Card>
      <RowGroup>
        <SwitchRow
          title="Airplane mode"
          isOn={!isOnline}
          onChange={(isOn) => services.network.setOnline(!isOn)}
        />
        <SwitchRow
          title="200% text"
          isOn={textScale > 1}
          onChange={(isOn) => onChangeTextScale(isOn ? 2 : 1)}
        />
      </RowGroup>
      {uid !== null &&
        ACCOUNT_SECTIONS.map((Section, index) => (
          <Section key={`${uid}-${index}`} services={services} uid={uid} />
        ))}
    </>
  );
}
