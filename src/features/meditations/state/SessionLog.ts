import {
  buildCreateEdit,
  isNearEnd,
  measureListenedSec,
  MIN_PARTIAL_SESSION_SEC,
  type Meditation,
  type PositionSample,
  type RowFields,
} from '@midpath/core';
import type { Services } from '@/services';
import { getToday } from '@/services/device/getToday';
import type { TrackState } from '@/services/meditations';
import type { Account } from '@/sync';

const DRAFT_SCOPE = 'meditationSessions';

type SessionFields = RowFields<'meditationSessions'> & { listenedSec: number };

/**
 * Records the time really listened to. A running session is a draft, which survives a kill and costs
 * no server write. `commitSessions` turns drafts into rows.
 */
export class SessionLog {
  private session: { id: string; fields: SessionFields; isLogged: boolean } | null = null;
  /** Null unless the last state was `playing`. */
  private lastSample: PositionSample | null = null;
  private hasChanges = false;

  constructor(
    private readonly services: Pick<Services, 'clock' | 'crashReporter' | 'createId'>,
    private readonly account: Account,
  ) {}

  startSession({ id: meditationId, title, durationSec }: Meditation): void {
    const { clock, createId } = this.services;
    const start = { date: getToday(clock), startedAt: this.account.getServerNow() };
    this.lastSample = null;
    this.session = {
      id: createId(),
      isLogged: false,
      fields: { ...start, meditationId, title, durationSec, listenedSec: 0, completed: false },
    };
  }

  recordState({ status, positionSec, durationSec }: TrackState): void {
    if (!this.session) return;
    const { fields } = this.session;
    const sample = { positionSec, sampledAt: this.services.clock.getNow() };
    if (this.lastSample) fields.listenedSec += measureListenedSec(this.lastSample, sample);
    fields.completed = isNearEnd(positionSec, durationSec);
    this.lastSample = status === 'playing' ? sample : null;
    this.hasChanges = true;
  }

  saveDraft(): void {
    if (!this.session || !this.hasChanges) return;
    const { id, fields } = this.session;
    this.session.isLogged ||= fields.completed || fields.listenedSec >= MIN_PARTIAL_SESSION_SEC;
    if (!this.session.isLogged) return;
    this.hasChanges = false;
    const listenedSec = Math.round(fields.listenedSec);
    void this.account.drafts.setDraft(`${DRAFT_SCOPE}/${id}`, { ...fields, listenedSec });
  }

  /** Saves each draft as a row, including one that a kill left. Never rejects. */
  async commitSessions(): Promise<void> {
    const { drafts } = this.account;
    for (const [id, fields] of drafts.listDrafts<SessionFields>(DRAFT_SCOPE)) {
      const key = `${DRAFT_SCOPE}/${id}`;
      const isSaved = await this.account
        .saveEdits([buildCreateEdit('meditationSessions', id, fields)])
        .catch(this.services.crashReporter.reportError);
      // Playback can have replaced the draft during the save.
      if (isSaved && drafts.getDraft(key) === fields) await drafts.setDraft(key, undefined);
    }
  }
}
