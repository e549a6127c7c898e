import {
  buildEmptyEntryFields,
  buildEmptySkillFields,
  getEntryItemId,
  mergeSkillRating,
} from '@midpath/core';

export function applyVoiceCheckIn(server, { uid, date, skill, rating, now }) {
  const base = { userId: uid, createdAt: now, updatedAt: 0, deletedAt: null, fieldUpdatedAt: {} };
  const entry = server.readRow(uid, 'diaryEntries', date);
  if (entry?.deletedAt) return false;
  const id = getEntryItemId(date, skill.id);
  const row = server.readRow(uid, 'entrySkills', id) ?? {
    ...base,
    id,
    ...buildEmptySkillFields(date, skill),
  };
  server.writeRow(
    'diaryEntries',
    entry
      ? { ...entry, source: 'merged' }
      : { ...base, id: date, ...buildEmptyEntryFields(date), source: 'voice' },
  );
  server.writeRow('entrySkills', {
    ...row,
    rating: mergeSkillRating(row.rating, rating),
    voiceCheckIns: [...row.voiceCheckIns, { rating, previousRating: row.rating, checkedInAt: now }],
  });
  return true;
}
