import PropTypes from 'prop-types';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Chip } from '../../components/Chip';
import { stylePropType } from '../../components/propTypes';
import { useSelectedCampus } from '../../hooks/useSelectedCampus';
import { CampusSwitcherSheet } from './CampusSwitcherSheet';

/** Names the selected campus and opens the switcher. The default `style` fits a Screen's header. */
export function CampusChip({ hasIcon = false, style = styles.headerAction }) {
    const campus = useSelectedCampus();
    const [isSheetVisible, setIsSheetVisible] = useState(false);

    return (
        <>
            <Chip
                label={campus?.name ?? 'Choose campus'}
                aria-label={campus && `${campus.name}, change campus`}
                icon={hasIcon ? 'location' : undefined}
                iconColor="accentText"
                trailingIcon="chevron-down"
                onPress={() => setIsSheetVisible(true)}
                style={style}
            />
            <CampusSwitcherSheet
                isVisible={isSheetVisible}
                onClose={() => setIsSheetVisible(false)}
            />
        </>
    );
}

CampusChip.propTypes = {
    hasIcon: PropTypes.bool,
    style: stylePropType,
};

const styles = StyleSheet.create({
    headerAction: { maxWidth: '42%' },
});
