declare module "*.svg" {
  import type { ComponentType } from "react";
  import type { SvgProps } from "react-native-svg";

  const SvgComponent: ComponentType<SvgProps>;
  export default SvgComponent;
}

declare module "*.css";

declare namespace NodeJS {
  /** app.config.js fails a native build that lacks a required variable. */
  interface ProcessEnv {
    EXPO_PUBLIC_FUNCTIONS_URL: string;
    EXPO_PUBLIC_FIREBASE_API_KEY: string;
    EXPO_PUBLIC_SENTRY_DSN?: string;
  }
}
