import { type Language, LANGUAGES, type Settings } from '@/types/settings';

/** `Intl` throws for any other region, and on Xiaomi phones it is an unvalidated system property. */
const REGION_SUBTAG = /^([A-Z]{2}|\d{3})$/i;

export interface DeviceLocale {
  languageCode: string | null;
  regionCode: string | null;
}

export interface AppLocale {
  language: Language;
  /** BCP 47 tag for `Intl`: the app's language with the device's region. */
  locale: string;
}

/** `deviceLocales` is in the user's order of preference. */
export function resolveLocale(
  languageSetting: Settings['language'],
  deviceLocales: readonly DeviceLocale[],
): AppLocale {
  const systemLanguage =
    deviceLocales.map(({ languageCode }) => languageCode).find(isLanguage) ?? 'en';
  const language = languageSetting === 'system' ? systemLanguage : languageSetting;
  const regionCode = deviceLocales[0]?.regionCode ?? '';
  const locale = REGION_SUBTAG.test(regionCode) ? `${language}-${regionCode}` : language;
  return { language, locale };
}

function isLanguage(languageCode: string | null): languageCode is Language {
  return LANGUAGES.some((language) => language === languageCode);
}
