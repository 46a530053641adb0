import { getLocales } from 'expo-localization';
import type { Database } from '../../data/database';
import { textRecognizer } from '../../platform/recognition/textRecognizer';
import type { RecognitionLanguage } from '../../platform/recognition/types';

const DEVANAGARI_LANGUAGE_CODES = ['hi', 'mr', 'ne', 'sa'];

/** Returns the language that the user chose last, or else the one that suits the device's locale. */
export function getScanLanguage(database: Database): RecognitionLanguage {
  const languageCode = getLocales()[0].languageCode ?? '';
  const preferredLanguage =
    database.getDeviceValue<string>('scanLanguage') ??
    (DEVANAGARI_LANGUAGE_CODES.includes(languageCode) ? 'devanagari' : languageCode);
  const { languages } = textRecognizer;
  return languages.find((language) => language === preferredLanguage) ?? languages[0];
}

export function saveScanLanguage(database: Database, scanLanguage: RecognitionLanguage): void {
  void database.commitChanges({ deviceValues: { scanLanguage } });
}
