import type { ConfigContext } from 'expo/config';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

/** Adds to app.json what comes from the translations: the language list and the location prompt. */
export default function withTranslations({
  config,
  projectRoot,
}: ConfigContext): ConfigContext['config'] {
  const folder = path.join(projectRoot, 'src/core/i18n/locales');
  const languages = readdirSync(folder)
    .filter((file) => file.endsWith('.json'))
    .map((file) => path.basename(file, '.json'));

  const locationPrompt = (language: string): string =>
    JSON.parse(readFileSync(path.join(folder, `${language}.json`), 'utf8')).locationPrompt;

  return {
    ...config,
    locales: Object.fromEntries(
      languages.map((language) => [
        language,
        { ios: { NSLocationWhenInUseUsageDescription: locationPrompt(language) } },
      ]),
    ),
    plugins: [
      ...(config.plugins ?? []),
      ['expo-localization', { supportedLocales: { ios: languages } }],
      [
        'expo-location',
        {
          locationWhenInUsePermission: locationPrompt('en'),
          isIosBackgroundLocationEnabled: true,
          locationAlwaysPermission: false,
          locationAlwaysAndWhenInUsePermission: false,
          // Never shown. expo-location links Core Motion, and uploads without this are rejected.
          motionUsagePermission: `${config.name} does not use motion data.`,
        },
      ],
    ],
  };
}
