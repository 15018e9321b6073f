/** The colour tokens of the app, the website and the follower page. */
export const lightColors = {
  background: "#F7F9FB",
  surface: "#FFFFFF",
  border: "#E1E7EF",
  text: "#1C2534",
  textMuted: "#5E6D83",
  primary: "#2158E8",
  onPrimary: "#FFFFFF",
  primaryTint: "#E9F3FF",
  success: "#15803D",
  successTint: "#F0FDF4",
  warning: "#9A4A06",
  warningTint: "#FFEDD2",
  danger: "#C81E1E",
  dangerTint: "#FEF2F2",
  /** Solid fills that are dark in both themes, under `onSolid`. */
  emergency: "#C81E1E",
  brand: "#2158E8",
  brandDeep: "#173AA8",
  onSolid: "#FFFFFF",
  waveBack: "#C9E0FB",
  waveMiddle: "#8DB9FB",
  scrim: "#0C1422",
  shadow: "#1C253429",
  mapWater: "#CFE5FA",
  mapLand: "#F1F2EA",
  mapCoast: "#B4D2F0",
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  background: "#0C1422",
  surface: "#162033",
  border: "#2A3850",
  text: "#EEF3FA",
  textMuted: "#9FB0C7",
  primary: "#7FA6FF",
  onPrimary: "#0C1422",
  primaryTint: "#1B2C52",
  success: "#5FD68A",
  successTint: "#11301F",
  warning: "#F5B954",
  warningTint: "#3A2A0E",
  danger: "#FF8A8A",
  dangerTint: "#3D1618",
  emergency: "#C81E1E",
  brand: "#1F4BC4",
  brandDeep: "#142E80",
  onSolid: "#FFFFFF",
  waveBack: "#14233F",
  waveMiddle: "#1A3470",
  scrim: "#000000",
  shadow: "#00000066",
  mapWater: "#0A1A30",
  mapLand: "#232C3B",
  mapCoast: "#2F3E57",
};

/** A colour that has a matching `…Tint` background. */
export type Tone = "primary" | "success" | "warning" | "danger";
