import type { CrisisLine } from '@midpath/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, HStack, Text, TextButton, VStack } from '@/components/ui';
import { spacing } from '@/theme';
import { useContactActions } from '../contacts/useContactActions';
import { CrisisCountrySheet } from './CrisisCountry';
import { useCrisisLine } from './useCrisisLine';

const DIRECTORY_HOST = 'findahelpline.com';

export function CrisisLineCard(): ReactElement {
  const { t } = useTranslation('crisis');
  const line = useCrisisLine();
  const [isPickingCountry, setIsPickingCountry] = useState(false);

  return (
    <Card>
      <VStack>
        <Text variant="heading" role="heading">
          {line?.name ?? t('line.directoryTitle')}
        </Text>
        <HStack wrap style={{ columnGap: spacing.sm }}>
          <Text variant="caption" tone="secondary">
            {line ? t('line.availability', { country: line.countryName }) : t('line.directoryHint')}
          </Text>
          <TextButton
            isFootnote
            label={t('line.changeCountry')}
            onPress={() => setIsPickingCountry(true)}
          />
        </HStack>
      </VStack>
      {line ? <LineActions line={line} /> : <DirectoryActions />}
      {isPickingCountry && <CrisisCountrySheet onClose={() => setIsPickingCountry(false)} />}
    </Card>
  );
}

function LineActions({ line }: { line: CrisisLine }): ReactElement {
  const { t } = useTranslation('crisis');
  const { startCall, startText, fallbackDialog } = useContactActions();
  const { callNumber, textNumber, textKeyword, emergencyNumber } = line;
  return (
    <>
      <HStack wrap gap="sm">
        <Button
          tone="danger"
          icon="call"
          label={t('contact.callName', { name: callNumber })}
          style={{ flexGrow: 1 }}
          onPress={() => startCall(callNumber)}
        />
        <Button
          variant="tinted"
          tone="danger"
          icon="chatbubble"
          label={
            textKeyword === null
              ? t('contact.textName', { name: textNumber })
              : t('line.textKeyword', { keyword: textKeyword, number: textNumber })
          }
          style={{ flexGrow: 1, flexShrink: 1 }}
          onPress={() => startText(textNumber, textKeyword)}
        />
      </HStack>
      <HStack wrap style={{ columnGap: spacing.sm }}>
        <Text variant="label" font="regular" tone="secondary">
          {t('line.danger')}
        </Text>
        <TextButton
          tone="danger"
          label={t('contact.callName', { name: emergencyNumber })}
          onPress={() => startCall(emergencyNumber)}
        />
      </HStack>
      {fallbackDialog}
    </>
  );
}

function DirectoryActions(): ReactElement {
  const { t } = useTranslation('crisis');
  const { openWebsite, fallbackDialog } = useContactActions();
  return (
    <>
      <Button
        tone="danger"
        icon="globe-outline"
        label={t('line.openDirectory')}
        onPress={() => openWebsite(DIRECTORY_HOST)}
      />
      <Text variant="label" font="regular" tone="secondary">
        {t('line.localEmergency')}
      </Text>
      {fallbackDialog}
    </>
  );
}
