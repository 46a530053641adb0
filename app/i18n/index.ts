import { createInstance } from 'i18next';
import { accountStrings } from './en/account';
import { commonStrings } from './en/common';
import { editorStrings } from './en/editor';
import { scanStrings } from './en/scan';
import { settingsStrings } from './en/settings';
import { syncStrings } from './en/sync';
import { workspaceStrings } from './en/workspace';

const translation = {
  ...commonStrings,
  ...workspaceStrings,
  ...editorStrings,
  ...scanStrings,
  ...accountStrings,
  ...syncStrings,
  ...settingsStrings,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof translation };
  }
}

const i18n = createInstance();
void i18n.init({
  lng: 'en',
  resources: { en: { translation } },
  initAsync: false,
  // Strings are rendered as text nodes, never as markup.
  interpolation: { escapeValue: false },
});

const translate = i18n.t as (key: string, options?: object) => string;
const constantStrings = new Map<string, string>();

/** i18next's `t`, with a cache for the strings that take no options. */
export const t = ((key: string, options?: object) => {
  if (options) return translate(key, options);
  if (!constantStrings.has(key)) constantStrings.set(key, translate(key));
  return constantStrings.get(key);
}) as typeof i18n.t;
