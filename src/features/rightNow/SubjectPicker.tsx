import type { RightNowSubject } from '@midpath/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, HStack, Separator, useIsRowStacked } from '@/components/ui';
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
  const isSpaceLimited = useIsRowStacked();

  function openList(name: ListName | undefined): void {
    setOpenListName(name);
    onChange(null);
  }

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

  /** Shows the choice in place of the chips that it came from. A tap brings them back. */
  function renderChosenChip({ label, group }: RightNowSubject, listName?: ListName): ReactElement {
    return (
      <Chip
        isSelected
        aria-expanded={false}
        icon="chevron-down"
        label={label}
        tone={SUBJECT_TONES[group]}
        onPress={() => openList(listName)}
      />
    );
  }

  function renderListChip(name: ListName): ReactElement {
    if (subject && subjects[name].some(({ id }) => id === subject.id))
      return renderChosenChip(subject, name);
    const isOpen = name === openListName;
    return (
      <Chip
        label={t(`picker.${name}`)}
        aria-expanded={isOpen}
        isSelected={isOpen}
        onPress={() => openList(isOpen ? undefined : name)}
      />
    );
  }

  if (subject && isSpaceLimited) return <HStack>{renderChosenChip(subject)}</HStack>;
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
