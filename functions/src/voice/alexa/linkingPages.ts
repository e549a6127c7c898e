const STYLES = `
:root { color-scheme: light dark; --top: #FBE3DF; --ground: #E6EAEE; --card: #F7F8FA;
  --text: #14171A; --secondary: #525A63; --danger: #B3261E; --accent: #C2460A; }
@media (prefers-color-scheme: dark) {
  :root { --top: #24201F; --ground: #141719; --card: #20242A;
    --text: #EDF0F3; --secondary: #A4AAB2; --danger: #F59A92; --accent: #F08A52; }
}
* { box-sizing: border-box; margin: 0; }
body { min-height: 100vh; padding: 48px 16px; font: 1rem/1.4 system-ui, sans-serif;
  color: var(--text); background: linear-gradient(var(--top), var(--ground) 42%); }
main, form { display: grid; gap: 12px; }
main { max-width: 26rem; margin: auto; }
h1 { font-size: 1.9rem; letter-spacing: -0.03em; }
em { font-family: Georgia, serif; font-weight: 400; }
p { color: var(--secondary); }
[role=alert] { color: var(--danger); }
form { margin-top: 12px; padding: 16px; border-radius: 22px; background: var(--card); }
label, button { font-weight: 600; }
input, button { width: 100%; min-height: 54px; font-family: inherit; }
input { border: 1px solid var(--secondary); border-radius: 14px; background: none; color: inherit;
  font-size: 1.5rem; letter-spacing: 0.12em; text-align: center; text-transform: uppercase; }
button { border: 0; border-radius: 27px; font-size: 1.05rem; color: var(--card); background: var(--text); }`;

const BRAND_MARK = `<svg aria-hidden="true" width="72" viewBox="0 0 96 64" fill="none" stroke="currentColor" stroke-width="2">
<circle cx="32" cy="32" r="30"/><circle cx="64" cy="32" r="30"/>
<path d="M48 6.62a30 30 0 0 1 0 50.76a30 30 0 0 1 0-50.76z" fill="var(--accent)"/></svg>`;

function renderPage(content: string): string {
  return `<!doctype html><html lang="en"><meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Link Alexa to Midpath</title><style>${STYLES}</style>
<main>${BRAND_MARK}<h1>Link Alexa to <em>Midpath</em></h1>${content}</main></html>`;
}

/** The form has no `action`, so it posts to the page's own URL, with the OAuth parameters. */
function renderForm(error?: string): string {
  return renderPage(`<p>In the Midpath app, open You, then Voice assistant, then Alexa, to get your code.</p>
<form method="post"><label for="code">Link code</label>
<input id="code" name="code" required autocomplete="one-time-code" autocapitalize="characters" spellcheck="false">
${error ? `<p role="alert">${error}</p>` : ''}<button>Link Alexa</button></form>
<p>Alexa will be able to add skill ratings to your card, and won’t be able to read it.</p>`);
}

/** Constants: no part of a request reaches the HTML. */
export const LINKING_PAGES = {
  form: renderForm(),
  invalidCode: renderForm('That code didn’t work. Check it, or get a new one in the app.'),
  rateLimited: renderForm('Too many tries for now. Please try again in an hour.'),
  invalidRequest: renderPage(
    '<p>This link isn’t valid. Start again from the Midpath skill in the Alexa app.</p>',
  ),
};
