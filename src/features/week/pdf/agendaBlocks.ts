import { AGENDA_RANKS, type Agenda, type SessionTopic } from '@midpath/core';
import { getCachedText } from '@/i18n';
import type { PdfBlock } from '@/pdf/paginateBlocks';
import { buildTextBlocks } from '@/pdf/textBlocks';
import { describeAgendaLine, describeSuccesses, type AgendaText } from '../agenda/agendaText';

function buildLineBlocks({ title, actedText, details }: AgendaText): PdfBlock[] {
  return [
    ...buildTextBlocks('label', actedText ? `${title} · ${actedText}` : title),
    ...buildTextBlocks('body', details.charAt(0).toUpperCase() + details.slice(1)),
  ];
}

function buildSectionBlocks(title: string, lines: AgendaText[]): PdfBlock[] {
  const lineBlocks = lines.flatMap(buildLineBlocks);
  return [
    ...buildTextBlocks('overline', title.toUpperCase()),
    ...(lineBlocks.length > 0
      ? lineBlocks
      : buildTextBlocks('body', getCachedText('agenda:nothingListed'))),
  ];
}

export function buildAgendaBlocks(agenda: Agenda, topics: readonly SessionTopic[]): PdfBlock[] {
  const successes = describeSuccesses(agenda.successes);
  const topicLines = topics.map(({ text }) => ({
    title: text,
    details: getCachedText('topics:source.typed'),
  }));
  return [
    ...AGENDA_RANKS.flatMap((rank, rankIndex) =>
      buildSectionBlocks(`${rankIndex + 1}. ${getCachedText(`agenda:ranks.${rank}`)}`, [
        ...agenda[rank].map((line) => describeAgendaLine(line, agenda.dayCount)),
        ...(rank === 'qualityOfLife' ? topicLines : []),
      ]),
    ),
    ...(successes ? buildSectionBlocks(getCachedText('agenda:successes.title'), [successes]) : []),
  ];
}
