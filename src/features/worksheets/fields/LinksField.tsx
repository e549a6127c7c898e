import { MAX_WORKSHEET_ITEM_COUNT, type ChainLink, type ChainLinkKind } from '@midpath/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { reorderItems } from 'react-native-reorderable-list';
import { Card, Chip, HStack, Notice } from '@/components/ui';
import { useToast } from '@/hooks';
import { useServices } from '@/services';
import type { LinksFieldProps } from './FieldProps';
import { LinkCard } from './LinkCard';

/** A chain's links in order, and a chip for each kind of link to add. */
export function LinksField({
  step,
  links,
  updateLinks,
  updateLink,
}: LinksFieldProps): ReactElement {
  const { t } = useTranslation(['worksheets', 'common']);
  const { createId } = useServices();
  const showToast = useToast();
  const [addedLinkId, setAddedLinkId] = useState<string>();

  function insertLink(link: ChainLink, index: number): void {
    updateLinks((latest) => [...latest.slice(0, index), link, ...latest.slice(index)]);
  }

  function addLink(kind: ChainLinkKind): void {
    const id = createId();
    setAddedLinkId(id);
    insertLink({ id, kind, text: '', skill: null }, links.length);
  }

  function removeLink(link: ChainLink, index: number): void {
    updateLinks((latest) => latest.filter(({ id }) => id !== link.id));
    if (link.text.trim() === '') return;
    showToast({
      message: t('links.removed'),
      action: { label: t('common:undo'), onPress: () => insertLink(link, index) },
    });
  }

  return (
    <>
      {links.map((link, index) => (
        <LinkCard
          key={link.id}
          step={step}
          link={link}
          number={index + 1}
          isLast={index === links.length - 1}
          autoFocus={link.id === addedLinkId}
          onChange={(changes) => updateLink(link.id, changes)}
          onMove={(offset) => updateLinks((latest) => reorderItems(latest, index, index + offset))}
          onRemove={() => removeLink(link, index)}
        />
      ))}
      {links.length >= MAX_WORKSHEET_ITEM_COUNT ? (
        <Notice message={t('form.itemLimit', { limit: MAX_WORKSHEET_ITEM_COUNT })} />
      ) : (
        <Card title={links.length === 0 ? t('links.addFirst') : t('links.addNext')}>
          <HStack wrap gap="sm">
            {step.options.map(({ id, label }) => (
              <Chip
                key={id}
                icon="add"
                label={label}
                aria-label={t('links.add', { kind: label })}
                onPress={() => addLink(id as ChainLinkKind)}
              />
            ))}
          </HStack>
        </Card>
      )}
    </>
  );
}
