import { renderError, renderPage } from '../../pages/renderPage';

const TITLE = 'Link Alexa';

/** The form has no `action`, so it posts to the page's own URL, with the OAuth parameters. */
function renderForm(error?: string): string {
  return renderPage(
    {
      title: TITLE,
      summary: 'In the Midpath app, open You, then Voice assistant, then Alexa, to get your code.',
    },
    `<form method="post">
<label>Link code<input name="code" required autocomplete="one-time-code" autocapitalize="characters" spellcheck="false"></label>
${renderError(error)}<p>Alexa will be able to add skill ratings to your card, and won’t be able to read it.</p>
<button>Link Alexa</button></form>`,
  );
}

/** Constants: no part of a request reaches the HTML. */
export const LINKING_PAGES = {
  form: renderForm(),
  invalidCode: renderForm('That code didn’t work. Check it, or get a new one in the app.'),
  rateLimited: renderForm('Too many tries for now. Please try again in an hour.'),
  invalidRequest: renderPage({
    title: TITLE,
    summary: 'This link isn’t valid. Start again from the Midpath skill in the Alexa app.',
  }),
};
