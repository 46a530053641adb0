import { MAX_TAB_NAME_LENGTH, TAB_COLOR_COUNT } from '../../../contract/limits';
import type { Tab } from '../../../contract/records';
import { countCharacters } from '../../../contract/text';
import { t } from '../../i18n';

export function pickLeastUsedColor(tabs: readonly Pick<Tab, 'color'>[]): number {
  const counts = Array.from(
    { length: TAB_COLOR_COUNT },
    (_, color) => tabs.filter((tab) => tab.color === color).length,
  );
  return counts.indexOf(Math.min(...counts));
}

export function buildNewTabName(tabs: readonly Pick<Tab, 'name'>[]): string {
  const usedNames = new Set(tabs.map((tab) => tab.name));
  for (let number = tabs.length + 1; ; number += 1) {
    const name = t('tabs.newName', { number });
    if (!usedNames.has(name)) return name;
  }
}

/** Returns the message for a name that cannot be stored. A blank name is valid and keeps the old one. */
export function validateTabName(input: string): string | undefined {
  const length = countCharacters(input.trim());
  const max = MAX_TAB_NAME_LENGTH;
  return length > max ? t('tabs.nameTooLong', { length, max }) : undefined;
}
