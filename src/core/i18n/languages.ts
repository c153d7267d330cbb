import type { Direction } from '../services/device';

/** Each language by its own name, in the order of the list in Settings. */
export const LANGUAGE_NAMES = {
  id: 'Bahasa Indonesia',
  ms: 'Bahasa Melayu',
  ca: 'Català',
  cs: 'Čeština',
  da: 'Dansk',
  de: 'Deutsch',
  en: 'English',
  es: 'Español',
  fr: 'Français',
  hr: 'Hrvatski',
  it: 'Italiano',
  hu: 'Magyar',
  nl: 'Nederlands',
  nb: 'Norsk bokmål',
  pl: 'Polski',
  'pt-BR': 'Português (Brasil)',
  'pt-PT': 'Português (Portugal)',
  ro: 'Română',
  sk: 'Slovenčina',
  sl: 'Slovenščina',
  fi: 'Suomi',
  sv: 'Svenska',
  vi: 'Tiếng Việt',
  tr: 'Türkçe',
  el: 'Ελληνικά',
  bg: 'Български',
  ru: 'Русский',
  uk: 'Українська',
  he: 'עברית',
  ar: 'العربية',
  hi: 'हिन्दी',
  th: 'ไทย',
  ko: '한국어',
  ja: '日本語',
  'zh-Hans': '简体中文',
  'zh-Hant': '繁體中文',
};

export type Language = keyof typeof LANGUAGE_NAMES;

export const LANGUAGES = Object.keys(LANGUAGE_NAMES) as Language[];

const TRADITIONAL_CHINESE = ['hant', 'tw', 'hk', 'mo'];

export function directionOf(language: Language): Direction {
  return language === 'ar' || language === 'he' ? 'rtl' : 'ltr';
}

/** The first of the phone's languages that the app speaks. */
export function matchLanguage(tags: string[]): Language {
  return tags.map(languageFor).find(Boolean) ?? 'en';
}

function languageFor(tag: string): Language | undefined {
  const [code, ...subtags] = tag.toLowerCase().split(/[-_]/);
  if (code === 'no') return 'nb';
  if (code === 'pt') return subtags.length === 0 || subtags.includes('br') ? 'pt-BR' : 'pt-PT';
  if (code === 'zh') {
    // A script comes before a region, and outranks it: zh-Hans-HK is simplified.
    return TRADITIONAL_CHINESE.includes(subtags[0] ?? '') ? 'zh-Hant' : 'zh-Hans';
  }
  return LANGUAGES.find((language) => language === code);
}
