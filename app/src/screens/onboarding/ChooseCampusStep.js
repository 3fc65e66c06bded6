import PropTypes from 'prop-types';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { useCampuses } from '../../hooks/useCampuses';
import { useSelectedCampusId } from '../../hooks/useSelectedCampusId';
import { spacing } from '../../theme/tokens';
import { CampusPicker } from '../campuses/CampusPicker';
import { CampusIllustration } from './CampusIllustration';

const MIN_ILLUSTRATED_WINDOW_HEIGHT = 740;

/** Calls `onDone(campusId)`. `campusId` is null when the campus list has not loaded. */
export function ChooseCampusStep({ onDone }) {
    const { height: windowHeight } = useWindowDimensions();
    const { data: campuses = [] } = useCampuses();
    const [chosenCampusId, setChosenCampusId] = useState(useSelectedCampusId());
    const campusId = chosenCampusId ?? campuses[0]?.id ?? null;

    return (
        <>
            {windowHeight >= MIN_ILLUSTRATED_WINDOW_HEIGHT && <CampusIllustration />}
            <View style={styles.introduction}>
                <AppText role="heading" variant="title">
                    Choose your campus
                </AppText>
                <AppText color="textSecondary">
                    Your map, buses, news and events will follow it. You can switch at any time.
                </AppText>
            </View>
            <CampusPicker
                selectedCampusId={campusId}
                onSelect={campus => setChosenCampusId(campus.id)}
            />
            <Button
                label={campusId ? 'Continue' : 'Choose later'}
                variant={campusId ? 'primary' : 'secondary'}
                onPress={() => onDone(campusId)}
                style={styles.button}
            />
        </>
    );
}

ChooseCampusStep.propTypes = {
    onDone: PropTypes.func.isRequired,
};

const styles = StyleSheet.create({
    introduction: { gap: spacing.xs, marginVertical: spacing.xs },
    button: { marginTop: 'auto' },
});
