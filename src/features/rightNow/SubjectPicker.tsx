import type { RightNowSubject } from '@midpath/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, HStack, Separator } from '@/components/ui';
import { SUBJECT_TONES } from './StrengthRow';
import { useSubjects } from './useSubjects';

type ListName = 'urges' | 'emotions';

interface SubjectPickerProps {
  subject: RightNowSubject | null;
  onChange: (subject: RightNowSubject | null) => void;
}

export function SubjectPicker({ subject, onChange }: SubjectPickerProps): ReactElement {
  const { t } = useTranslation('rightNow');
  const subjects = useSubjects();
  const [openListName, setOpenListName] = useState<ListName>();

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
          // The list closes, so that crisis help and the lead skill are in view.
          setOpenListName(undefined);
          if (!isSelected) onChange(option);
        }}
      />
    );
  }

  function renderListChip(name: ListName): ReactElement {
    const isOpen = name === openListName;
    const chosenSubject = subjects[name].find(({ id }) => id === subject?.id);
    return (
      <Chip
        label={chosenSubject?.label ?? t(`picker.${name}`)}
        icon={chosenSubject && 'chevron-down'}
        tone={chosenSubject && SUBJECT_TONES[chosenSubject.group]}
        aria-expanded={isOpen}
        isSelected={isOpen || chosenSubject !== undefined}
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
