import { i18n } from './i18n';

const textsByCall = new Map<string, unknown>();

/**
 * `i18n.t` for a text that a table or a document repeats: on Hermes a call to it costs about 0.1 ms.
 * Every result is kept, so no option may hold a user's text.
 */
export const getCachedText = ((...parameters: Parameters<typeof i18n.t>) => {
  const call = i18n.language + JSON.stringify(parameters);
  if (!textsByCall.has(call)) textsByCall.set(call, i18n.t(...parameters));
  return textsByCall.get(call);
}) as typeof i18n.t;
