import type { ExpoConfig } from 'expo/config';
import appJson from '../app/app.json';

// Asset paths in app.json are relative to app/.
const appConfig = JSON.parse(
  JSON.stringify(appJson.expo).replaceAll('./assets/', '../app/assets/'),
) as ExpoConfig;

export default {
  ...appConfig,
  platforms: ['ios', 'android', 'web'],
  web: { lang: 'en-GB', favicon: '../app/assets/splash-icon.png' },
} satisfies ExpoConfig;
