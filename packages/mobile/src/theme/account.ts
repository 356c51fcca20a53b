// Sizes of the sign-in, onboarding and settings parts.

export const accountSizes = {
  logoSmall: 28,
  logoLarge: 72,
  codeCellHeight: 60,
  progressDot: 8,
  activeProgressDot: 24,
  switchWidth: 50,
  switchHeight: 30,
  switchThumb: 26,
  /** The onboarding picture keeps this height while the text scrolls. */
  minSceneHeight: 150,
  shortScreenHeight: 700,
  /** On a narrower screen, a setting's value goes below its title. */
  minInlineValueWidth: 350,
};

/** iOS sends no touch to a view whose opacity is below 0.01. */
export const HIDDEN_INPUT_OPACITY = 0.02;

export const WAVEFORM_BAR_HEIGHTS = [
  6, 14, 26, 18, 34, 22, 10, 20, 36, 28, 14, 24, 16, 30, 12, 6,
];
