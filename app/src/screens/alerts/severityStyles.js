/** The icon, the IconTile tone and the banner's color token names of each severity. */
export const SEVERITY_STYLES = {
    emergency: { icon: 'warning', tone: 'error', fill: 'emergency', onFill: 'onEmergency' },
    advisory: { icon: 'warning-outline', tone: 'accent', fill: 'advisory', onFill: 'onAdvisory' },
    info: {
        icon: 'information-circle-outline',
        tone: 'guidance',
        fill: 'guidanceFill',
        onFill: 'onFill',
    },
};
