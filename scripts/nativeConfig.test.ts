import { execFileSync } from "node:child_process";

import { withRequiredEnvironment } from "./configPlugins";

const config = JSON.parse(
  execFileSync("npx", ["expo", "config", "--type", "introspect", "--json"], {
    encoding: "utf8",
    env: {
      ...process.env,
      EXPO_OFFLINE: "1",
      GOOGLE_MAPS_IOS_KEY: "ios-key",
      GOOGLE_MAPS_ANDROID_KEY: "android-key",
    },
  }),
);
const { ios, android } = config._internal.modResults;
const { manifest } = android.manifest;

describe("iOS", () => {
  it("has Shoreward's name and identifier", () => {
    expect(config).toMatchObject({
      name: "Shoreward",
      ios: { bundleIdentifier: "app.shoreward.mobile" },
    });
  });

  it("enables background location", () => {
    expect(ios.infoPlist.UIBackgroundModes).toContain("location");
  });

  it.each(["NSLocationWhenInUseUsageDescription", "NSLocationAlwaysAndWhenInUseUsageDescription"])(
    "explains %s",
    (key) => {
      expect(ios.infoPlist[key]).toMatch(/^Shoreward .*trip/);
    },
  );

  it("may show time-sensitive notifications", () => {
    expect(ios.entitlements["com.apple.developer.usernotifications.time-sensitive"]).toBe(true);
  });

  it("takes the Maps key from the environment", () => {
    expect(ios.infoPlist.GMSApiKey).toBe("ios-key");
  });
});

describe("Android", () => {
  it.each([
    "ACCESS_FINE_LOCATION",
    "ACCESS_BACKGROUND_LOCATION",
    "FOREGROUND_SERVICE",
    "FOREGROUND_SERVICE_LOCATION",
    "RECEIVE_BOOT_COMPLETED",
    "SCHEDULE_EXACT_ALARM",
  ])("declares %s", (permission) => {
    expect(manifest["uses-permission"]).toContainEqual({
      $: { "android:name": `android.permission.${permission}` },
    });
  });

  it("takes the Maps key from the environment", () => {
    expect(manifest.application[0]["meta-data"]).toContainEqual({
      $: { "android:name": "com.google.android.geo.API_KEY", "android:value": "android-key" },
    });
  });

  it("raises AsyncStorage's size limit", () => {
    expect(android.gradleProperties).toContainEqual({
      type: "property",
      key: "AsyncStorage_db_size_in_MB",
      value: "64",
    });
  });
});

it("fails a native build with the name of a missing variable", async () => {
  const { mods } = withRequiredEnvironment({}, { platform: "ios", names: ["UNSET_MAPS_KEY"] });

  await expect(mods.ios.dangerous({ modRequest: {} })).rejects.toThrow("requires UNSET_MAPS_KEY");
});
