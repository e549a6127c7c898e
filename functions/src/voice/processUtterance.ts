import {
  DAY_MS,
  hasCrisisWords,
  HOUR_MS,
  parseVoiceCheckIn,
  rejectAfterTimeout,
  type Skill,
  type VoiceParseError,
} from '@midpath/core';
import type { Firestore } from 'firebase-admin/firestore';
import { BUILT_IN_SKILLS } from '@content/skills';
import { computeSha256 } from '../shared/computeSha256';
import { recordLimitedEvent } from '../shared/rateLimit';
import { getRowCollection, readRow } from '../shared/rows';
import type { ServerContext } from '../shared/ServerContext';
import { findLinkedUid } from './linkTokens';
import { logCheckInFailure } from './logCheckInFailure';
import { readCardDate } from './readCardDate';
import { saveCheckIn, type CheckInRating } from './saveCheckIn';

export const MAX_UTTERANCES_PER_HOUR = 60;

const LIMITS_PER_LINK = [
  { maxCount: MAX_UTTERANCES_PER_HOUR, windowMs: HOUR_MS },
  { maxCount: 200, windowMs: DAY_MS },
];
const MAX_CUSTOM_SKILL_COUNT = 500;
/** Alexa waits 8 s for a reply. */
const CRISIS_REPLY_TIMEOUT_MS = 3000;

interface CheckInRequest {
  token: string | undefined;
  /** The user's own words. */
  spokenText: string;
  /** The text to parse, if it also has what earlier turns left unanswered. */
  utterance?: string;
  requestId: string | undefined;
}

export interface CheckInResult {
  status: 'processed' | 'crisis' | 'unlinked' | 'rateLimited' | 'cardDeleted' | 'failure';
  savedRatings: CheckInRating[];
  parseErrors: VoiceParseError[];
  skills: Skill[];
}

function buildRefusal(status: CheckInResult['status']): CheckInResult {
  return { status, savedRatings: [], parseErrors: [], skills: [] };
}

/** Reads only the fields that the parser and the card need. */
async function listSkills(database: Firestore, uid: string): Promise<Skill[]> {
  const { docs } = await getRowCollection(database, uid, 'skills')
    .where('deletedAt', '==', null)
    .where('archived', '==', false)
    .select('id', 'name', 'module')
    .limit(MAX_CUSTOM_SKILL_COUNT)
    .get();
  return [
    ...BUILT_IN_SKILLS,
    ...docs.map((document) => ({ ...document.data(), isCustom: true }) as Skill),
  ];
}

async function saveClearRatings(
  context: ServerContext,
  { token, spokenText, utterance = spokenText, requestId }: CheckInRequest,
): Promise<CheckInResult> {
  const { database } = context;
  const uid = await findLinkedUid(context, token);
  if (uid === null) return buildRefusal('unlinked');
  const limitKey = computeSha256(`voiceCheckIn:${token}`);
  if ((await recordLimitedEvent(context, { [limitKey]: LIMITS_PER_LINK })) > 0)
    return buildRefusal('rateLimited');

  const [user, skills] = await Promise.all([
    readRow(database, uid, 'users', uid),
    listSkills(database, uid),
  ]);
  if (!user) return buildRefusal('unlinked');
  const { skillRatings, parseErrors } = parseVoiceCheckIn(utterance, skills);
  const ratings = skillRatings.flatMap(({ skillId, rating }) =>
    skills.filter(({ id }) => id === skillId).map((skill) => ({ skill, rating })),
  );

  if (ratings.length > 0) {
    const date = await readCardDate(context, user);
    const outcome = await saveCheckIn(context, { uid, date, ratings, requestId });
    if (outcome === 'accountDeleted') return buildRefusal('unlinked');
    if (outcome === 'cardDeleted') return buildRefusal('cardDeleted');
  }
  return { status: 'processed', savedRatings: ratings, parseErrors, skills };
}

/**
 * The one path from speech to the card, for every assistant. It saves the ratings that are clear.
 * Crisis words give the status `crisis` whatever else happens, even without a link or a database.
 */
export async function processUtterance(
  context: ServerContext,
  request: CheckInRequest,
): Promise<CheckInResult> {
  const isCrisis = hasCrisisWords(request.spokenText);
  const pendingResult = saveClearRatings(context, request);
  const result = await (
    isCrisis ? rejectAfterTimeout(pendingResult, CRISIS_REPLY_TIMEOUT_MS) : pendingResult
  ).catch((error: Error) => {
    logCheckInFailure(error);
    return buildRefusal('failure');
  });
  return isCrisis ? { ...result, status: 'crisis' } : result;
}
