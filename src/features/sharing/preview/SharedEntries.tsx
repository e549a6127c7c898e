import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Card, HStack, Separator, Text, TextButton, VStack } from '@/components/ui';
import { useToday } from '@/hooks';
import { useServices } from '@/services';
import { useRows } from '@/store';
import { BUILT_IN_TARGETS } from '@content/cardItems';
import { formatInstant } from '../grantText';
import { describeEntries, type EntryPage } from './describeEntries';
import type { EntryPreview } from './EntryPreview';
import { ValueList } from './ValueList';

function EntryHeading({ overline, title, badge }: EntryPreview): ReactElement {
  const titleText = (
    <Text variant="heading" role="heading">
      {title}
    </Text>
  );
  return (
    <VStack gap="xs">
      <HStack justify="space-between" gap="sm" wrap>
        {overline === undefined ? (
          titleText
        ) : (
          <Text variant="overline" tone="secondary">
            {overline}
          </Text>
        )}
        {badge !== undefined && <Badge label={badge} />}
      </HStack>
      {overline !== undefined && titleText}
    </VStack>
  );
}

function EntryText({ title, text }: EntryPreview['texts'][number]): ReactElement | null {
  if (text === '') return null;
  return (
    <>
      {title !== undefined && <Separator />}
      <VStack gap="sm">
        {title !== undefined && (
          <Text variant="overline" tone="secondary">
            {title}
          </Text>
        )}
        <Text variant="label" font="regular">
          {text}
        </Text>
      </VStack>
    </>
  );
}

function SharedEntry({ preview }: { preview: EntryPreview }): ReactElement {
  const { sections, isCollapsible, texts, footnote } = preview;
  const { t } = useTranslation('sharingPreview');
  const [isExpanded, setIsExpanded] = useState(!isCollapsible);
  return (
    <Card>
      <EntryHeading {...preview} />
      {isCollapsible && (
        <TextButton
          label={isExpanded ? t('hideAnswers') : t('showAnswers')}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
      {isExpanded && sections.map((section, index) => <ValueList key={index} {...section} />)}
      {texts.map((text, index) => (
        <EntryText key={index} {...text} />
      ))}
      {footnote !== '' && (
        <>
          <Separator />
          <Text variant="caption" tone="secondary">
            {footnote}
          </Text>
        </>
      )}
    </Card>
  );
}

export const SharedEntries = memo(function SharedEntries({
  page,
}: {
  page: EntryPage;
}): ReactElement[] {
  const services = useServices();
  const grants = useRows('shareGrants');
  const targets = [...BUILT_IN_TARGETS, ...useRows('targets')];
  const previews = describeEntries(page, {
    today: useToday(),
    formatInstant: (instant) => formatInstant(instant, services),
    getProviderName: (id) => grants.find((grant) => grant.id === id)?.providerName ?? id,
    getTargetLabel: (id) => targets.find((target) => target.id === id)?.label ?? id,
  });
  return previews.map((preview, index) => <SharedEntry key={index} preview={preview} />);
});
