import type { ChainLink, ChainLinkKind, LinksStep } from '@midpath/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  Chip,
  HStack,
  IconButton,
  OptionRow,
  Sheet,
  VStack,
  type IconName,
} from '@/components/ui';
import { spacing } from '@/theme';
import { LineField } from './LineField';

const PLAIN_BUTTON_PROPS = { tone: 'neutral', style: { backgroundColor: 'transparent' } } as const;

interface LinkCardProps {
  step: LinksStep;
  link: ChainLink;
  /** The link's position, from 1. */
  number: number;
  isLast: boolean;
  autoFocus: boolean;
  onChange: (changes: Partial<ChainLink>) => void;
  onMove: (offset: -1 | 1) => void;
  onRemove: () => void;
}

export function LinkCard({
  step,
  link,
  number,
  isLast,
  autoFocus,
  onChange,
  onMove,
  onRemove,
}: LinkCardProps): ReactElement {
  const { t } = useTranslation('worksheets');
  const [isChoosingKind, setIsChoosingKind] = useState(false);
  const option = step.options.find(({ id }) => id === link.kind);
  const kindLabel = option?.label ?? step.linkLabel;

  function setKind(kind: ChainLinkKind): void {
    setIsChoosingKind(false);
    onChange({ kind });
  }

  return (
    <Card style={{ gap: spacing.xs, paddingTop: spacing.sm }}>
      <HStack wrap justify="space-between">
        <Chip
          isSelected
          tone={option?.tone ?? 'info'}
          icon={option?.icon as IconName | undefined}
          label={kindLabel}
          aria-label={t('links.changeKind', { number, kind: kindLabel })}
          onPress={() => setIsChoosingKind(true)}
        />
        <HStack style={{ marginRight: -spacing.sm }}>
          <IconButton
            {...PLAIN_BUTTON_PROPS}
            icon="chevron-up"
            label={t('links.moveUp', { number })}
            disabled={number === 1}
            onPress={() => onMove(-1)}
          />
          <IconButton
            {...PLAIN_BUTTON_PROPS}
            icon="chevron-down"
            label={t('links.moveDown', { number })}
            disabled={isLast}
            onPress={() => onMove(1)}
          />
          <IconButton
            {...PLAIN_BUTTON_PROPS}
            icon="close"
            label={t('links.remove', { number })}
            onPress={onRemove}
          />
        </HStack>
      </HStack>
      <LineField
        label={t('links.name', { number })}
        placeholder={option?.description}
        value={link.text}
        autoFocus={autoFocus}
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        onChangeText={(text) => onChange({ text })}
      />
      {isChoosingKind && (
        <Sheet title={t('links.kindTitle')} onClose={() => setIsChoosingKind(false)}>
          <VStack role="radiogroup" aria-label={t('links.kindTitle')} gap="sm">
            {step.options.map(({ id, label, description }) => (
              <OptionRow
                key={id}
                label={label}
                description={description}
                isSelected={id === link.kind}
                onPress={() => setKind(id as ChainLinkKind)}
              />
            ))}
          </VStack>
        </Sheet>
      )}
    </Card>
  );
}
