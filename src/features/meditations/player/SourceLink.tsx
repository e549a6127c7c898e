import type { Recording } from '@midpath/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextButton } from '@/components/ui';
import { useToast } from '@/hooks';
import { useServices } from '@/services';

/** The attribution that a recording's licence requires. */
export function SourceLink({ recording }: { recording: Recording }): ReactElement {
  const { t } = useTranslation('meditations');
  const { links } = useServices();
  const showToast = useToast();
  const { publisher, license, sourceUrl } = recording;
  return (
    <TextButton
      isFootnote
      role="link"
      label={`${publisher} · ${license}`}
      onPress={() =>
        links
          .openUrl(sourceUrl)
          .catch(() => showToast({ message: t('player.linkFailed', { sourceUrl }) }))
      }
    />
  );
}
