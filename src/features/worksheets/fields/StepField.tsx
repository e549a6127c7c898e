import {
  getAnswerLength,
  getChainLinks,
  MAX_WORKSHEET_ANSWER_LENGTH,
  type LinksStep,
  type Worksheet,
  type WorksheetAnswer,
  type WorksheetAnswers,
  type WorksheetStep,
} from '@midpath/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui';
import { formatCount } from '@/i18n';
import type { UpdateAnswer } from '../form/useWorksheetForm';
import { ChoiceField } from './ChoiceField';
import type { LinksFieldProps } from './FieldProps';
import { LinksField } from './LinksField';
import { LinkSkillsField } from './LinkSkillsField';
import { ListField } from './ListField';
import { RatingField } from './RatingField';
import { TextAnswerField } from './TextAnswerField';

interface StepFieldProps {
  worksheet: Worksheet;
  step: WorksheetStep;
  answers: WorksheetAnswers;
  updateAnswer: UpdateAnswer;
}

/** The input for a step of any type, with a message if its answer is too long. */
export function StepField({
  worksheet,
  step,
  answers,
  updateAnswer,
}: StepFieldProps): ReactElement {
  const { t } = useTranslation('worksheets');
  const answer = answers[step.id];
  const answerLength = getAnswerLength(answer);

  function setAnswer(newAnswer: WorksheetAnswer | undefined): void {
    updateAnswer(step.id, () => newAnswer);
  }

  function getLinksProps(linksStep: LinksStep): LinksFieldProps {
    const updateLinks: LinksFieldProps['updateLinks'] = (computeLinks) =>
      updateAnswer(linksStep.id, (latest) => ({
        type: 'links',
        links: computeLinks(getChainLinks(latest)),
      }));
    return {
      step: linksStep,
      links: getChainLinks(answers[linksStep.id]),
      updateLinks,
      updateLink: (linkId, changes) =>
        updateLinks((links) =>
          links.map((link) => (link.id === linkId ? { ...link, ...changes } : link)),
        ),
    };
  }

  function renderField(): ReactElement {
    switch (step.type) {
      case 'list':
        return <ListField step={step} answer={answer} onChange={setAnswer} />;
      case 'choice':
        return <ChoiceField step={step} answer={answer} onChange={setAnswer} />;
      case 'rating':
        return <RatingField step={step} answer={answer} onChange={setAnswer} />;
      case 'links':
        return <LinksField {...getLinksProps(step)} />;
      case 'text': {
        const linksStep = worksheet.steps.find(({ id }) => id === step.linksStepId);
        return (
          <>
            {linksStep?.type === 'links' && <LinkSkillsField {...getLinksProps(linksStep)} />}
            <TextAnswerField step={step} answer={answer} onChange={setAnswer} />
          </>
        );
      }
    }
  }

  return (
    <>
      {renderField()}
      {answerLength > MAX_WORKSHEET_ANSWER_LENGTH && (
        <Notice
          tone="danger"
          message={t('form.answerTooLong', {
            length: formatCount(answerLength),
            limit: formatCount(MAX_WORKSHEET_ANSWER_LENGTH),
          })}
        />
      )}
    </>
  );
}
