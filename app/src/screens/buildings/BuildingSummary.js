import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { useIsLargeText } from '../../components/useIsLargeText';
import { useIsNarrowScreen } from '../../components/useIsNarrowScreen';
import { useOtherCampusName } from '../../hooks/useOtherCampusName';
import { formatHours } from '../../lib/hours';
import { joinDetails } from '../../lib/text';
import { formatWalkingMinutes } from '../../lib/walkingTime';
import { spacing } from '../../theme/tokens';
import { IconText } from '../map/IconText';
import { buildingPropType } from '../map/mapPropTypes';
import { BuildingThumbnail } from './BuildingThumbnail';

export function BuildingSummary({ building, walkingMinutes, closeButton }) {
    const getOtherCampusName = useOtherCampusName();
    const isLargeText = useIsLargeText();
    const isNarrow = useIsNarrowScreen();
    const details = joinDetails([
        building.code,
        getOtherCampusName(building.campusId),
        walkingMinutes && `${formatWalkingMinutes(walkingMinutes)} walk`,
    ]);

    return (
        <View style={styles.row}>
            <BuildingThumbnail building={building} size={isLargeText || isNarrow ? 56 : 84} />
            <View style={styles.text}>
                <View style={styles.row}>
                    <View style={styles.text}>
                        <AppText role="heading" variant="heading">
                            {building.name}
                        </AppText>
                        {details !== '' && <AppText variant="secondary">{details}</AppText>}
                    </View>
                    {closeButton}
                </View>
                <IconText icon="time-outline" text={formatHours(building.hours)} />
            </View>
        </View>
    );
}

BuildingSummary.propTypes = {
    building: buildingPropType.isRequired,
    walkingMinutes: PropTypes.number,
    closeButton: PropTypes.element,
};

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
    text: { flex: 1, gap: 2, alignSelf: 'center' },
});
