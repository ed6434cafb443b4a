import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist } from 'expo/config-plugins';

const APPLICATION_ID = 'cat.garbi.app';
const ICON_BACKGROUND_COLOR = '#06342F';

/** expo-location links Core Motion, so the App Store rejects a build without the motion text. It is never shown. */
const PERMISSION_TEXTS = {
  en: {
    NSLocationWhenInUseUsageDescription:
      'Garbí uses your location to show nearby car parks and to check that you’re next to your motorbike.',
    NSCameraUsageDescription: 'Garbí uses the camera to photograph your driving licence.',
    NSPhotoLibraryUsageDescription:
      'Garbí opens your photos so you can pick the ones of your driving licence.',
    NSMotionUsageDescription: 'Garbí doesn’t use your motion and fitness activity.',
  },
  es: {
    NSLocationWhenInUseUsageDescription:
      'Garbí usa tu ubicación para mostrarte aparcamientos cercanos y comprobar que estás junto a tu moto.',
    NSCameraUsageDescription: 'Garbí usa la cámara para fotografiar tu carné de conducir.',
    NSPhotoLibraryUsageDescription: 'Garbí abre tus fotos para que elijas las de tu carné de conducir.',
    NSMotionUsageDescription: 'Garbí no usa tus datos de movimiento y actividad física.',
  },
  ca: {
    NSLocationWhenInUseUsageDescription:
      'Garbí fa servir la teva ubicació per mostrar-te aparcaments propers i comprovar que ets al costat de la moto.',
    NSCameraUsageDescription: 'Garbí fa servir la càmera per fotografiar el teu carnet de conduir.',
    NSPhotoLibraryUsageDescription: 'Garbí obre les teves fotos perquè triïs les del teu carnet de conduir.',
    NSMotionUsageDescription: 'Garbí no fa servir les teves dades de moviment i activitat física.',
  },
};

/** Universal links and app links need HTTPS. Without them, the page behind the emailed link opens the app. */
const apiUrl: string | undefined = process.env.EXPO_PUBLIC_API_URL;
const linkHosts = apiUrl?.startsWith('https://') ? [new URL(apiUrl).hostname] : undefined;

const config: ExpoConfig = {
  name: 'Garbí',
  slug: 'garbi',
  version: '1.0.0',
  scheme: 'garbi',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: {
    en: { ios: PERMISSION_TEXTS.en },
    es: { ios: PERMISSION_TEXTS.es },
    ca: { ios: PERMISSION_TEXTS.ca },
  },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    // Even an empty list adds the entitlement, which a free Apple account cannot sign.
    associatedDomains: linkHosts?.map((host) => `applinks:${host}`),
    config: { usesNonExemptEncryption: false },
    infoPlist: { ...PERMISSION_TEXTS.en, CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: APPLICATION_ID,
    // A backup would copy the onboarding draft and its licence photos off the phone.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: ICON_BACKGROUND_COLOR,
    },
    // Where the system grants it, the reservation reminder arrives on time.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    // WRITE_EXTERNAL_STORAGE stays: expo-image-picker needs it to open the camera on Android 9 and earlier.
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
    ],
    intentFilters: linkHosts?.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: [{ scheme: 'https', host, path: '/auth/open' }],
    })),
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    [
      'expo-splash-screen',
      { image: './assets/adaptive-icon.png', imageWidth: 240, backgroundColor: ICON_BACKGROUND_COLOR },
    ],
    ['expo-localization', { supportedLocales: Object.keys(PERMISSION_TEXTS) }],
    ['expo-location', { locationAlwaysAndWhenInUsePermission: false, locationAlwaysPermission: false }],
    ['expo-image-picker', { microphonePermission: false }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: '#007A6B' }],
    '@rnmapbox/maps',
  ],
};

/** expo-notifications adds the push entitlement, and the app sends only local notifications. */
export default withEntitlementsPlist(config, (entitlementsConfig) => {
  delete entitlementsConfig.modResults['aps-environment'];
  return entitlementsConfig;
});
