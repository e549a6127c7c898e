import {
  convertSpreadsheet,
  findMatchProblem,
  getDateIndex,
  listScaleQuestions,
  suggestColumnMatches,
  type KnownItems,
  type RatingConversion,
  type Spreadsheet,
} from '@midpath/core';
import { useState, type ReactElement } from 'react';
import { ColumnList } from '../columns/ColumnList';
import { ScaleQuestionCard } from '../columns/ScaleQuestionCard';
import { StepSequence, type FileProps } from './StepSequence';
import { useDateOrderStep } from './useDateOrderStep';

export function SpreadsheetSteps({
  sheet,
  knownItems,
  ...fileProps
}: FileProps & { sheet: Spreadsheet; knownItems: KnownItems }): ReactElement {
  const [suggestedColumns] = useState(() => suggestColumnMatches(sheet, knownItems));
  const [matchedColumns, setMatchedColumns] = useState(suggestedColumns);
  const [conversionsByKey, setConversionsByKey] = useState(new Map<string, RatingConversion>());
  const { dateOrder, dateStep } = useDateOrderStep(sheet.table, getDateIndex(matchedColumns));
  const questions = listScaleQuestions(matchedColumns);

  const columnList = (
    <ColumnList
      matchedColumns={matchedColumns}
      knownItems={knownItems}
      onChange={setMatchedColumns}
    />
  );
  const questionCards = questions.map((question) => (
    <ScaleQuestionCard
      key={question.key}
      question={question}
      conversion={conversionsByKey.get(question.key) ?? question.defaultOption}
      onChange={(conversion) =>
        setConversionsByKey(new Map(conversionsByKey).set(question.key, conversion))
      }
    />
  ));
  const areScalesChosen = questions.every(
    ({ key, defaultOption }) => conversionsByKey.has(key) || defaultOption !== undefined,
  );
  return (
    <StepSequence
      steps={[
        {
          name: 'columns',
          isComplete: findMatchProblem(matchedColumns) === null,
          content: columnList,
        },
        dateStep,
        questions.length > 0 && {
          name: 'scales',
          isComplete: areScalesChosen,
          content: questionCards,
        },
      ]}
      hasChanges={matchedColumns !== suggestedColumns}
      buildContent={() =>
        convertSpreadsheet(sheet.table, { matchedColumns, dateOrder, conversionsByKey })
      }
      {...fileProps}
    />
  );
}
