import type { RightNowSubject } from '@midpath/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, HStack, Separator } from '@/components/ui';
import { SUBJECT_TONES } from './StrengthRow';
import { useSubjects } from './useSubjects';

const LIST_NAMES = ['urges', 'emotions'] as const;

type ListName = (typeof LIST_NAMES)[number];

interface SubjectPickerProps {
  subject: RightNowSubject | null;
  onChange: (subject: RightNowSubject | null) => void;
}

export function SubjectPicker({ subject, onChange }: SubjectPickerProps): ReactElement {
  const { t } = useTranslation('rightNow');
  const subjects = useSubjects();
  const findListName = (subjectId: string | undefined): ListName | undefined =>
    LIST_NAMES.find((name) => subjects[name].some(({ id }) => id === subjectId));
  const [openListName, setOpenListName] = useState(findListName(subject?.id));

  function renderSubjectChip(option: RightNowSubject): ReactElement {
    const isSelected = option.id === subject?.id;
    return (
      <Chip
        key={option.id}
        role="radio"
        label={option.label}
        tone={SUBJECT_TONES[option.group]}
        isSelected={isSelected}
        onPress={() => {
          setOpenListName(findListName(option.id));
          if (!isSelected) onChange(option);
        }}
      />
    );
  }

  function renderListChip(name: ListName): ReactElement {
    const isOpen = name === openListName;
    return (
      <Chip
        label={t(`picker.${name}`)}
        aria-expanded={isOpen}
        isSelected={isOpen}
        onPress={() => {
          setOpenListName(isOpen ? undefined : name);
          onChange(null);
        }}
      />
    );
  }

  return (
    <>
      <HStack role="radiogroup" aria-label={t('picker.label')} gap="sm" wrap>
        {subjects.featured.map(renderSubjectChip)}
        {renderListChip('urges')}
        {renderSubjectChip(subjects.conflict)}
        {renderListChip('emotions')}
      </HStack>
      {openListName && (
        <>
          <Separator />
          <HStack
            role="radiogroup"
            aria-label={t(`picker.listTitles.${openListName}`)}
            gap="sm"
            wrap
          >
            {subjects[openListName].map(renderSubjectChip)}
          </HStack>
        </>
      )}
    </>
  );
}
