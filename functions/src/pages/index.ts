import type { HttpsFunction } from 'firebase-functions/https';
import { PRIVACY_NOTICE, TERMS_OF_USE, type LegalDocument } from '@content/legal';
import type { ServerContext } from '../shared/ServerContext';
import type { SignInDependencies } from '../signIn';
import { definePage } from './definePage';
import { handleAccountDeletion } from './handleAccountDeletion';
import { renderCard, renderPage } from './renderPage';

function defineLegalPage(legalDocument: LegalDocument): HttpsFunction {
  return definePage(legalDocument, {
    handleRequest: ({ sections }, _request, response) => {
      const cards = sections.map((section) => renderCard(section));
      response.send(renderPage(legalDocument, cards.join('')));
    },
  });
}

/** The public addresses that the app stores ask for. */
export function createPageFunctions(
  server: ServerContext,
  signIn: SignInDependencies,
): Record<string, HttpsFunction> {
  return {
    privacyNotice: defineLegalPage(PRIVACY_NOTICE),
    termsOfUse: defineLegalPage(TERMS_OF_USE),
    accountDeletion: definePage(
      { ...server, ...signIn },
      {
        secrets: [...signIn.secrets, ...signIn.mailer.secrets],
        handleRequest: handleAccountDeletion,
      },
    ),
  };
}
