import PropTypes from 'prop-types';
import { Notice } from '../../components/Notice';
import { RoundButton } from '../../components/RoundButton';
import { useGuidanceFeedback } from '../../hooks/useGuidanceFeedback';
import { useMapPreferences } from '../../hooks/useMapPreferences';
import { RECALCULATION_TEXTS } from '../../lib/guidanceCues';
import { MapButtonColumn } from '../map/MapButtonColumn';
import { MapHeader } from '../map/MapHeader';
import { ArrivalSheet } from './ArrivalSheet';
import { endpointPropType, guidancePropType, stepFreeChoicePropType } from './directionsPropTypes';
import { GuidanceBanner } from './GuidanceBanner';
import { GuidanceSheet } from './GuidanceSheet';
import { StepFreeWarning } from './StepFreeWarning';

export function GuidanceView({
    guidanceState: { guidance, recalculationStatus, isSignalLost, end },
    destination,
    stepFreeChoice,
    map,
    sheetHeight,
    onHeaderHeightChange,
    onSheetHeightChange,
}) {
    const { isMuted, updateMapPreferences } = useMapPreferences();
    useGuidanceFeedback({ guidance, recalculationStatus, destinationName: destination.name });

    return (
        <>
            <MapHeader onHeightChange={onHeaderHeightChange}>
                <GuidanceBanner guidance={guidance} destinationName={destination.name} />
                {recalculationStatus !== 'idle' && (
                    <Notice
                        tone="inverse"
                        icon="sync"
                        message={RECALCULATION_TEXTS[recalculationStatus]}
                    />
                )}
                {isSignalLost && (
                    <Notice tone="inverse" icon="locate" message="Can't find your location" />
                )}
                {stepFreeChoice.isStepFree && (
                    <StepFreeWarning walkingRoute={guidance.walkingRoute} />
                )}
            </MapHeader>
            {guidance.hasArrived ? (
                <ArrivalSheet destination={destination} onHeightChange={onSheetHeightChange} />
            ) : (
                <>
                    <MapButtonColumn bottom={sheetHeight}>
                        <RoundButton
                            icon={isMuted ? 'volume-mute' : 'volume-high'}
                            aria-label={isMuted ? 'Unmute directions' : 'Mute directions'}
                            isFloating
                            onPress={() => updateMapPreferences({ isMuted: !isMuted })}
                        />
                        <RoundButton
                            icon={map.isFollowing ? 'map-outline' : 'navigate'}
                            aria-label={
                                map.isFollowing ? 'Show the whole route' : 'Follow my location'
                            }
                            isSelected={!map.isFollowing}
                            isFloating
                            onPress={map.isFollowing ? map.showOverview : map.resumeFollowing}
                        />
                    </MapButtonColumn>
                    <GuidanceSheet
                        guidance={guidance}
                        destination={destination}
                        stepFreeChoice={stepFreeChoice}
                        onEnd={end}
                        onHeightChange={onSheetHeightChange}
                    />
                </>
            )}
        </>
    );
}

GuidanceView.propTypes = {
    guidanceState: PropTypes.shape({
        guidance: guidancePropType.isRequired,
        recalculationStatus: PropTypes.oneOf(['idle', ...Object.keys(RECALCULATION_TEXTS)])
            .isRequired,
        isSignalLost: PropTypes.bool.isRequired,
        end: PropTypes.func.isRequired,
    }).isRequired,
    destination: endpointPropType.isRequired,
    stepFreeChoice: stepFreeChoicePropType.isRequired,
    map: PropTypes.shape({
        isFollowing: PropTypes.bool.isRequired,
        showOverview: PropTypes.func.isRequired,
        resumeFollowing: PropTypes.func.isRequired,
    }).isRequired,
    sheetHeight: PropTypes.number.isRequired,
    onHeaderHeightChange: PropTypes.func.isRequired,
    onSheetHeightChange: PropTypes.func.isRequired,
};
