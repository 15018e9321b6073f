import type { TextStyle } from "react-native";

export const typography = {
  readout: {
    fontSize: 44,
    lineHeight: 50,
    fontWeight: "900",
    letterSpacing: -1,
    fontVariant: ["tabular-nums"],
  },
  title: { fontSize: 30, lineHeight: 36, fontWeight: "800", letterSpacing: -0.6 },
  heading: { fontSize: 22, lineHeight: 28, fontWeight: "800", letterSpacing: -0.4 },
  section: { fontSize: 19, lineHeight: 24, fontWeight: "800", letterSpacing: -0.2 },
  body: { fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontSize: 16, lineHeight: 22, fontWeight: "700" },
  secondary: { fontSize: 14, lineHeight: 20 },
  secondaryStrong: { fontSize: 14, lineHeight: 20, fontWeight: "700" },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: "600" },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
