import type { CallableResponse } from '@midpath/core';
import {
  deleteUser,
  onAuthStateChanged,
  signInWithCustomToken,
  signOut,
  type Auth,
} from 'firebase/auth';
import type { Firestore } from 'firebase/firestore/lite';
import { httpsCallable, type Functions } from 'firebase/functions';
import { awaitResponse } from './awaitResponse';
import type { Backend } from './Backend';
import { createFirestoreRows } from './createFirestoreRows';
import { createRequestSender } from './createRequestSender';

export interface FirebaseClients {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
  functionsUrl: string;
}

/** Other services' phone implementations receive `firestore`; features never do. */
export type FirebaseBackend = Backend & { firestore: Firestore };

export function createFirebaseBackend({
  auth,
  firestore,
  functions,
  functionsUrl,
}: FirebaseClients): FirebaseBackend {
  const sendRequest = createRequestSender(auth);
  return {
    firestore,
    functionsUrl,
    auth: {
      observeUid: (listener) => onAuthStateChanged(auth, (user) => listener(user?.uid ?? null)),
      async signInWithToken(customToken) {
        await awaitResponse(signInWithCustomToken(auth, customToken));
      },
      signOut: () => signOut(auth),
      async deleteUser() {
        if (auth.currentUser) await awaitResponse(deleteUser(auth.currentUser));
      },
    },
    async callFunction(name, request, { timeoutMs } = {}) {
      const callable = httpsCallable<unknown, CallableResponse<typeof name>>(functions, name);
      return (await sendRequest(() => callable(request), timeoutMs)).data;
    },
    createRemoteRows: (uid) => createFirestoreRows({ firestore, uid, sendRequest }),
  };
}
