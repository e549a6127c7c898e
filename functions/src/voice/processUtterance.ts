import {
  parseVoiceCheckIn,
  type CustomSkill,
  type Skill,
  type VoiceParseError,
} from '@midpath/core';
import { BUILT_IN_SKILLS } from '@content/skills';
import { getRowCollection, readRow } from '../shared/rows';
import type { ServerContext } from '../shared/ServerContext';
import { findLinkedUid } from './linkTokens';
import { saveCheckIn } from './saveCheckIn';

interface CheckInRequest {
  token: string | undefined;
  utterance: string;
  requestId: string | undefined;
}

export type CheckInResult =
  | { status: 'unlinked' }
  | { status: 'cardDeleted' }
  | { status: 'processed'; savedCount: number; parseErrors: VoiceParseError[]; skills: Skill[] };

/** The one path from speech to the card, for every assistant. It saves the ratings that are clear. */
export async function processUtterance(
  context: ServerContext,
  { token, utterance, requestId }: CheckInRequest,
): Promise<CheckInResult> {
  const { database } = context;
  const uid = await findLinkedUid(context, token);
  if (uid === null) return { status: 'unlinked' };

  const [user, customSkills] = await Promise.all([
    readRow(database, uid, 'users', uid),
    getRowCollection(database, uid, 'skills').where('deletedAt', '==', null).get(),
  ]);
  if (!user) return { status: 'unlinked' };

  const skills = [
    ...BUILT_IN_SKILLS,
    ...customSkills.docs.map((document) => document.data() as CustomSkill),
  ];
  const { skillRatings, parseErrors } = parseVoiceCheckIn(utterance, skills);
  const ratings = skillRatings.flatMap(({ skillId, rating }) =>
    skills.filter(({ id }) => id === skillId).map((skill) => ({ skill, rating })),
  );

  if (ratings.length > 0) {
    const outcome = await saveCheckIn(context, {
      uid,
      timeZone: user.timezone,
      ratings,
      requestId,
    });
    if (outcome === 'accountDeleted') return { status: 'unlinked' };
    if (outcome === 'cardDeleted') return { status: 'cardDeleted' };
  }
  return { status: 'processed', savedCount: ratings.length, parseErrors, skills };
}
