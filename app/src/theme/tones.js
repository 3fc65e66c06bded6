/** Maps each `tone` prop value to the names of its foreground and background color tokens. */
export const TONE_TOKENS = {
    accent: { foreground: 'accentText', background: 'accentTint' },
    error: { foreground: 'error', background: 'errorTint' },
    success: { foreground: 'success', background: 'successTint' },
    guidance: { foreground: 'guidance', background: 'guidanceTint' },
    neutral: { foreground: 'textSecondary', background: 'surfaceMuted' },
    inverse: { foreground: 'onInverseSurface', background: 'inverseSurface' },
};

export const TONE_NAMES = Object.keys(TONE_TOKENS);
