export const MIN_TOUCH_SIZE = 44;
export const TAB_BAR_HEIGHT = 62;

/** Font scale limit for text that is already large or that sits in a control of fixed size. */
export const COMPACT_MAX_FONT_SCALE = 1.3;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radii = { sm: 8, md: 12, button: 14, card: 16, sheet: 24, pill: 999 };

// Each weight is a separate family, because Android ignores fontWeight for fonts loaded at run time.
export const fontFamilies = {
    regular: 'Outfit_400Regular',
    medium: 'Outfit_500Medium',
    semiBold: 'Outfit_600SemiBold',
    bold: 'Outfit_700Bold',
    extraBold: 'Outfit_800ExtraBold',
};

export const typography = {
    display: { fontFamily: fontFamilies.extraBold, fontSize: 44, lineHeight: 52 },
    title: { fontFamily: fontFamilies.extraBold, fontSize: 28, lineHeight: 34 },
    heading: { fontFamily: fontFamilies.bold, fontSize: 22, lineHeight: 28 },
    cardTitle: { fontFamily: fontFamilies.bold, fontSize: 17, lineHeight: 22 },
    rowTitle: { fontFamily: fontFamilies.semiBold, fontSize: 16, lineHeight: 21 },
    reading: { fontFamily: fontFamilies.regular, fontSize: 17, lineHeight: 27 },
    body: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 21 },
    bodyStrong: { fontFamily: fontFamilies.semiBold, fontSize: 15, lineHeight: 21 },
    secondary: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18 },
    secondaryStrong: { fontFamily: fontFamilies.semiBold, fontSize: 13, lineHeight: 18 },
    caption: { fontFamily: fontFamilies.medium, fontSize: 12, lineHeight: 16 },
    label: {
        fontFamily: fontFamilies.bold,
        fontSize: 12,
        lineHeight: 16,
        letterSpacing: 0.8,
        textTransform: 'uppercase',
    },
};
