import { isEqualValue } from '../rows/row';
import { parseWorksheetAnswers, type ChainLink, type WorksheetAnswer } from '../worksheets/answers';
import { mapVersions, mergeParagraphs, mergeSequences, type Versions } from './mergeSequences';

/** Returns the side that changed, or what `resolveConflict` makes of two different changes. */
function mergeValues<Value>(
  versions: Versions<Value>,
  resolveConflict: () => Value = () => versions.later,
): Value {
  const { base, earlier, later } = versions;
  if (isEqualValue(later, base)) return earlier;
  return isEqualValue(earlier, base) || isEqualValue(earlier, later) ? later : resolveConflict();
}

/** A change survives the other side's removal of the link. */
function mergeLink({
  base,
  earlier,
  later,
}: Versions<ChainLink | undefined>): ChainLink | undefined {
  if (!base || !earlier || !later) return later ?? earlier;
  const versions = { base, earlier, later };
  return {
    ...later,
    kind: mergeValues(mapVersions(versions, (link) => link.kind)),
    skill: mergeValues(mapVersions(versions, (link) => link.skill)),
    text: mergeParagraphs(mapVersions(versions, (link) => link.text)),
  };
}

function mergeLinks(versions: Versions<ChainLink[]>): ChainLink[] {
  const ids = mapVersions(versions, (links) => links.map(({ id }) => id));
  return [...new Set([...mergeSequences(ids), ...ids.earlier, ...ids.later])].flatMap((id) => {
    const link = mapVersions(versions, (links) => links.find((candidate) => candidate.id === id));
    return mergeValues(link, () => mergeLink(link)) ?? [];
  });
}

function mergeAnswer(versions: Versions<WorksheetAnswer | undefined>): WorksheetAnswer | undefined {
  const { earlier, later } = versions;
  if (!earlier || !later) return later ?? earlier;
  switch (later.type) {
    case 'text':
      return {
        ...later,
        text: mergeParagraphs(
          mapVersions(versions, (answer) => (answer?.type === 'text' ? answer.text : '')),
        ),
      };
    case 'list':
      return {
        ...later,
        items: mergeSequences(
          mapVersions(versions, (answer) => (answer?.type === 'list' ? answer.items : [])),
        ),
      };
    case 'links':
      return {
        ...later,
        links: mergeLinks(
          mapVersions(versions, (answer) => (answer?.type === 'links' ? answer.links : [])),
        ),
      };
    default:
      return later;
  }
}

/** Merges the `worksheetAnswers` field step by step. Of two choices or ratings, the later wins. */
export function mergeWorksheetAnswers(jsonVersions: Versions<string | null>): string {
  const versions = mapVersions(jsonVersions, parseWorksheetAnswers);
  const entries = Object.keys({ ...versions.earlier, ...versions.later }).map((stepId) => {
    const answer = mapVersions(versions, (answers) => answers[stepId]);
    return [stepId, mergeValues(answer, () => mergeAnswer(answer))];
  });
  return JSON.stringify(Object.fromEntries(entries));
}
