const SHARED_COLORS = {
  onHeader: "#FFFFFF",
  onHeaderMuted: "#B9CBE6",
  onHeaderTint: "rgba(255, 255, 255, 0.14)",
  accent: "#F6AD55",
  scrim: "rgba(8, 14, 26, 0.6)",
};

export const PALETTES = {
  light: {
    ...SHARED_COLORS,
    background: "#F7FAFC",
    surface: "#FFFFFF",
    surfaceInset: "#EDF2F7",
    surfaceInverse: "#1A202C",
    onSurfaceInverse: "#FFFFFF",
    divider: "#E2E8F0",
    inputBorder: "#718096",
    textPrimary: "#1A202C",
    textSecondary: "#4A5568",
    placeholder: "#667085",
    primary: "#2B6CB0",
    primaryTint: "#EBF4FF",
    onPrimary: "#FFFFFF",
    progressFill: "#3182CE",
    error: "#C53030",
    errorTint: "#FFF0F0",
    warning: "#8A4B0F",
    warningTint: "#FEF3D7",
    warningFill: "#C9730A",
    success: "#276749",
    successTint: "#E6F7EC",
    header: "#14284B",
    headerGradientEnd: "#1F4A85",
    summaryButton: "#1A202C",
  },
  dark: {
    ...SHARED_COLORS,
    background: "#12171F",
    surface: "#1F2733",
    surfaceInset: "#2D3748",
    surfaceInverse: "#F7FAFC",
    onSurfaceInverse: "#12171F",
    divider: "#344054",
    inputBorder: "#A0AEC0",
    textPrimary: "#F7FAFC",
    textSecondary: "#CBD5E0",
    placeholder: "#A0AEC0",
    primary: "#7CC0F2",
    primaryTint: "#1C3552",
    onPrimary: "#12171F",
    progressFill: "#63B3ED",
    error: "#FEB2B2",
    errorTint: "#4A2327",
    warning: "#F6D58A",
    warningTint: "#463516",
    warningFill: "#F6AD55",
    success: "#8FE0B0",
    successTint: "#1B3D2E",
    header: "#0B1528",
    headerGradientEnd: "#1F4A85",
    summaryButton: "#1F2733",
  },
};

export const SKY_PALETTES = {
  light: { middle: "#24589A", horizon: "#7FB2E0", glow: "#FFB765", sun: "#FFF1CF", cloudOpacity: 0.42 },
  dark: { middle: "#16305A", horizon: "#3A4C80", glow: "#B9788A", sun: "#F3D9C8", cloudOpacity: 0.12 },
};

/** The palette tokens of each tone: color for text and icons, and tint for the background behind them. */
export const TONES = {
  neutral: { color: "textSecondary", tint: "surfaceInset" },
  primary: { color: "primary", tint: "primaryTint" },
  success: { color: "success", tint: "successTint" },
  warning: { color: "warning", tint: "warningTint" },
  error: { color: "error", tint: "errorTint" },
};

export const AVATAR_COLORS = ["#2C7A7B", "#5A55B5", "#B0467A", "#2B6CB0", "#B3541E"];

export const FONT_FAMILIES = { regular: "Rubik_400Regular", medium: "Rubik_500Medium", semibold: "Rubik_600SemiBold" };

export const TEXT_VARIANTS = {
  display: { fontSize: 26, lineHeight: 32, fontFamily: FONT_FAMILIES.semibold },
  title: { fontSize: 22, lineHeight: 28, fontFamily: FONT_FAMILIES.semibold },
  heading: { fontSize: 18, lineHeight: 24, fontFamily: FONT_FAMILIES.semibold },
  body: { fontSize: 16, lineHeight: 22, fontFamily: FONT_FAMILIES.regular },
  detail: { fontSize: 14, lineHeight: 19, fontFamily: FONT_FAMILIES.regular },
  caption: { fontSize: 12, lineHeight: 16, fontFamily: FONT_FAMILIES.regular },
};

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const RADIUS = { input: 8, button: 10, card: 12, sheet: 20, pill: 999 };
export const SHADOWS = { card: "0 1px 4px rgba(16, 24, 40, 0.1)", raised: "0 6px 16px rgba(16, 24, 40, 0.28)" };
export const MIN_TOUCH_SIZE = 48;
export const MAX_CONTENT_WIDTH = 640;
/** Caps text scaling in the fixed bars, where wrapping would leave no room for the content. */
export const MAX_BAR_FONT_SCALE = 1.3;
export const ANIMATION_DURATION_MS = 200;
