import type { Provider, ProviderProfile, ShareGrant } from '@midpath/core';
import {
  doc,
  getDocs,
  setDoc,
  type DocumentData,
  type Firestore,
  type Query,
} from 'firebase/firestore/lite';
import type { CallFunction } from '@/services/backend/Backend';
import { createAdminFirestore, createEmulatorBackend } from '../backend/createEmulatorBackend';
import { createEmulatorToken } from '../backend/createEmulatorToken';
import type { BackendAddress } from '../ports';
import {
  buildAssignmentQuery,
  buildClientQuery,
  buildLiveRowQuery,
  buildSentCopyQuery,
} from './portalQueries';

async function listDocuments(query: Query): Promise<DocumentData[]> {
  return (await getDocs(query)).docs.map((document) => document.data());
}

/** A signed-in provider, who reads under the rules as the portal does. */
export class PortalClient {
  constructor(
    readonly provider: Provider,
    readonly callFunction: CallFunction,
    private readonly firestore: Firestore,
  ) {}

  async listGrants(): Promise<ShareGrant[]> {
    return (await listDocuments(
      buildClientQuery(this.firestore, this.provider.id),
    )) as ShareGrant[];
  }

  /** Rejects if `clientId` is not in the client list. */
  async getGrant(clientId: string): Promise<ShareGrant> {
    const grant = (await this.listGrants()).find(({ userId }) => userId === clientId);
    if (!grant)
      throw new Error(`provider ${this.provider.id} has no active grant from ${clientId}`);
    return grant;
  }

  listLiveRows(grant: ShareGrant, collectionName: string): Promise<DocumentData[]> {
    return listDocuments(buildLiveRowQuery(this.firestore, grant, collectionName));
  }

  listSentCopies(grant: ShareGrant, scope: string): Promise<DocumentData[]> {
    return listDocuments(buildSentCopyQuery(this.firestore, grant, scope));
  }

  listAssignments(grant: ShareGrant): Promise<DocumentData[]> {
    return listDocuments(buildAssignmentQuery(this.firestore, grant));
  }
}

/** Creates the provider's record in the emulator, and signs in with a test login that has the role. */
export async function signInAsProvider(
  address: BackendAddress,
  { id, name, role, npi }: ProviderProfile,
): Promise<PortalClient> {
  const provider = { id, name, role, npi, portalAccountId: `portal-${id}` };
  await setDoc(doc(createAdminFirestore(address), 'providers', id), provider);
  const { auth, callFunction, firestore } = createEmulatorBackend(address);
  await auth.signInWithToken(createEmulatorToken(provider.portalAccountId, { providerId: id }));
  return new PortalClient(provider, callFunction, firestore);
}
