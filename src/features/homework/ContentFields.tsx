import {
  HOMEWORK_KINDS,
  MAX_HOMEWORK_TITLE_LENGTH,
  type HomeworkFormValues,
  type HomeworkItem,
  type LibrarySkill,
} from '@midpath/core';
import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  ChipGroup,
  FieldError,
  FormTextField,
  ListRow,
  RowGroup,
  Sheet,
  VStack,
} from '@/components/ui';
import { SkillPickerSheet } from '@/features/skillRating';
import { WorksheetList } from '@/features/worksheets';
import { useSkillsById } from '@/hooks';
import { findWorksheet } from '@content/worksheets';
import { HOMEWORK_ICONS } from './homeworkAppearance';

/** The worksheet and the lesson that are preselected for their kind. */
export type DefaultContentIds = Partial<Record<HomeworkItem['kind'], string>>;

export function getContentTitle(
  { kind, contentId }: Pick<HomeworkItem, 'kind' | 'contentId'>,
  skillsById: ReadonlyMap<string, LibrarySkill>,
): string | undefined {
  if (contentId === null) return undefined;
  return kind === 'worksheet' ? findWorksheet(contentId)?.title : skillsById.get(contentId)?.name;
}

interface ContentFieldsProps {
  control: Control<HomeworkFormValues>;
  defaultContentIds: DefaultContentIds;
}

/** Chooses a worksheet or a lesson, or takes a line of the user's own. */
export function ContentFields({ control, defaultContentIds }: ContentFieldsProps): ReactElement {
  const { t } = useTranslation('homework');
  const kindField = useController({ control, name: 'kind' }).field;
  const { field: contentField, fieldState } = useController({ control, name: 'contentId' });
  const [isPicking, setIsPicking] = useState(false);
  const kind = kindField.value;
  const contentTitle = getContentTitle({ kind, contentId: contentField.value }, useSkillsById());

  function selectKind(newKind: HomeworkItem['kind']): void {
    kindField.onChange(newKind);
    contentField.onChange(defaultContentIds[newKind] ?? null);
  }

  function selectContent({ id }: { id: string }): void {
    setIsPicking(false);
    contentField.onChange(id);
  }

  return (
    <>
      <ChipGroup
        label={t('form.kind')}
        options={HOMEWORK_KINDS.map((value) => ({ value, label: t(`kinds.${value}`) }))}
        value={kind}
        onChange={selectKind}
      />
      {kind === 'custom' ? (
        <FormTextField
          control={control}
          name="customTitle"
          label={t('form.customTitle')}
          placeholder={t('form.customPlaceholder')}
          lengthLimit={MAX_HOMEWORK_TITLE_LENGTH}
        />
      ) : (
        <VStack gap="sm">
          <RowGroup>
            <ListRow
              icon={HOMEWORK_ICONS[kind]}
              title={contentTitle ?? t(`form.choose.${kind}`)}
              onPress={() => setIsPicking(true)}
            />
          </RowGroup>
          <FieldError message={fieldState.error && t('form.chooseFirst')} />
        </VStack>
      )}
      {isPicking && kind === 'lesson' && (
        <SkillPickerSheet onSelect={selectContent} onClose={() => setIsPicking(false)} />
      )}
      {isPicking && kind === 'worksheet' && (
        <Sheet title={t('form.choose.worksheet')} onClose={() => setIsPicking(false)}>
          <WorksheetList onSelect={selectContent} />
        </Sheet>
      )}
    </>
  );
}
