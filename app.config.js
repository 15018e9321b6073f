const { withAsyncStorageSize, withRequiredEnvironment } = require("./scripts/configPlugins");

const APPLICATION_ID = "app.shoreward.mobile";
const BRAND_COLOR = "#2158E8";

const BACKGROUND_LOCATION_TEXT =
  "Shoreward keeps reporting your position during a trip while your phone is locked. It stops when you end the trip.";

const BACKEND_VARIABLES = ["EXPO_PUBLIC_FUNCTIONS_URL", "EXPO_PUBLIC_FIREBASE_API_KEY"];

const getIconPath = (name) => `./src/assets/icons/${name}.png`;

module.exports = {
  name: "Shoreward",
  slug: "shoreward",
  scheme: "shoreward",
  version: require("./package.json").version,
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: getIconPath("app"),
  ios: {
    bundleIdentifier: APPLICATION_ID,
    appStoreUrl: process.env.APP_STORE_URL,
    config: { usesNonExemptEncryption: false },
    entitlements: { "com.apple.developer.usernotifications.time-sensitive": true },
  },
  android: {
    package: APPLICATION_ID,
    playStoreUrl: `https://play.google.com/store/apps/details?id=${APPLICATION_ID}`,
    // A restored backup would bring back an old trip and its queue.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: getIconPath("adaptive"),
      monochromeImage: getIconPath("adaptive"),
      backgroundColor: BRAND_COLOR,
    },
    // expo-task-manager and expo-notifications need these but do not declare them.
    permissions: [
      "android.permission.RECEIVE_BOOT_COMPLETED",
      "android.permission.SCHEDULE_EXACT_ALARM",
    ],
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
    ],
  },
  plugins: [
    [
      "expo-location",
      {
        locationWhenInUsePermission:
          "Shoreward uses your position to record your trip, show it to the people you share it with, and find nearby ports.",
        locationAlwaysAndWhenInUsePermission: BACKGROUND_LOCATION_TEXT,
        locationAlwaysPermission: BACKGROUND_LOCATION_TEXT,
        // The App Store requires this text because expo-location links Core Motion.
        motionUsagePermission: "Shoreward does not read your motion activity.",
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: getIconPath("notification"),
      },
    ],
    ["expo-notifications", { icon: getIconPath("notification"), color: BRAND_COLOR }],
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-splash-screen",
      {
        image: getIconPath("splash"),
        imageWidth: 160,
        backgroundColor: "#F7F9FB",
        dark: { image: getIconPath("splash"), backgroundColor: "#0C1422" },
      },
    ],
    [
      "react-native-maps",
      {
        iosGoogleMapsApiKey: process.env.GOOGLE_MAPS_IOS_KEY,
        androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_KEY,
      },
    ],
    [
      "@sentry/react-native/expo",
      { organization: process.env.SENTRY_ORG, project: process.env.SENTRY_PROJECT },
    ],
    [withAsyncStorageSize, { sizeMb: 64 }],
    [
      withRequiredEnvironment,
      { platform: "ios", names: ["GOOGLE_MAPS_IOS_KEY", ...BACKEND_VARIABLES] },
    ],
    [
      withRequiredEnvironment,
      { platform: "android", names: ["GOOGLE_MAPS_ANDROID_KEY", ...BACKEND_VARIABLES] },
    ],
  ],
};
