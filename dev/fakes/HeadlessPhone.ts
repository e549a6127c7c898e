import {
  assembleCards,
  assembleDeletedCards,
  buildAnswerEdits,
  CARD_COLLECTIONS,
  type CardAnswer,
  type CardRows,
  type DateRange,
  type DiaryCard,
} from '@midpath/core';
import type { KeyValueStorage } from '@/services/storage/KeyValueStorage';
import { createAppStore, type AppStore, type RootState } from '@/store/createAppStore';
import { selectRow, selectRowsInRange } from '@/store/rowSelectors';
import { SessionManager } from '@/store/SessionManager';
import type { Account, AccountServices, AccountState } from '@/sync';
import { createEmulatorToken } from '../backend/createEmulatorToken';

export type HeadlessServices = AccountServices & { plainStorage: KeyValueStorage };

/** The app's store, storage and sync without its screens, for tests, simulations and benchmarks. */
export class HeadlessPhone<PhoneServices extends HeadlessServices = HeadlessServices> {
  store: AppStore;
  sessionManager: SessionManager;

  constructor(readonly services: PhoneServices) {
    this.store = createAppStore(services.plainStorage);
    this.sessionManager = new SessionManager(services, this.store);
  }

  get account(): Account {
    if (!this.sessionManager.account) throw new Error('the phone has no signed-in account');
    return this.sessionManager.account;
  }

  get state(): AccountState {
    return this.store.getState().account;
  }

  /** Starts the app, and resolves when the stored account has loaded or failed to load. */
  async launch(): Promise<void> {
    await this.sessionManager.start();
    await this.waitForState(
      ({ session, account }) => session.status !== 'signedIn' || account.loadStatus !== 'loading',
    );
  }

  /** Starts the app again with nothing but what is in storage. */
  restart(): Promise<void> {
    this.sessionManager.stop();
    this.store = createAppStore(this.services.plainStorage);
    this.sessionManager = new SessionManager(this.services, this.store);
    return this.launch();
  }

  /** Resolves when the app would show Today. */
  async signIn(uid: string): Promise<void> {
    await this.services.backend.auth.signInWithToken(createEmulatorToken(uid));
    await this.waitForState(
      ({ session, account }) =>
        session.uid === uid && account.loadStatus === 'ready' && account.hasConfiguration,
    );
  }

  saveAnswer(date: string, answer: CardAnswer): Promise<boolean> {
    return this.account.saveEdits(
      buildAnswerEdits(date, selectRow(this.store.getState(), 'diaryEntries', date), [answer]),
    );
  }

  async loadCards(range: DateRange): Promise<DiaryCard[]> {
    return assembleCards(await this.loadCardRows(range));
  }

  /** Returns the card of `date`, even if it is deleted. */
  async loadCard(date: string): Promise<DiaryCard | undefined> {
    const rows = await this.loadCardRows({ startDate: date, endDate: date });
    return assembleCards(rows)[0] ?? assembleDeletedCards(rows)[0];
  }

  async loadCardRows(range: DateRange): Promise<CardRows> {
    await this.account.loadRowsInRange(CARD_COLLECTIONS, range);
    return selectRowsInRange(this.store.getState(), CARD_COLLECTIONS, range);
  }

  waitForState(isExpected: (state: RootState) => boolean): Promise<void> {
    const { store } = this;
    return new Promise((resolve) => {
      const unsubscribe = store.subscribe(resolveIfExpected);
      function resolveIfExpected(): void {
        if (!isExpected(store.getState())) return;
        unsubscribe();
        resolve();
      }
      resolveIfExpected();
    });
  }
}
