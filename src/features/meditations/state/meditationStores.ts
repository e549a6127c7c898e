import type { Services } from '@/services';
import type { Account } from '@/sync';
import { Catalogue } from './Catalogue';
import { Downloads } from './Downloads';
import { Player } from './Player';

export interface MeditationStores {
  catalogue: Catalogue;
  downloads: Downloads;
  player: Player;
}

const storesByAccount = new WeakMap<Account, MeditationStores>();

/** Not a React context, because the lock screen's navigator must reach the same player. */
export function getMeditationStores(services: Services, account: Account): MeditationStores {
  let stores = storesByAccount.get(account);
  if (!stores) {
    const downloads = new Downloads(services, account.uid);
    const player = new Player(services, account, downloads);
    stores = { catalogue: new Catalogue(services), downloads, player };
    storesByAccount.set(account, stores);
  }
  return stores;
}
