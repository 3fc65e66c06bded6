import { RoundButton } from '../../components/RoundButton';
import { useStarredStops } from '../../hooks/useStarredStops';
import { stopPropType } from './busPropTypes';

export function StarButton({ stop }) {
    const { isStarred, toggleStar } = useStarredStops();
    return (
        <RoundButton
            icon={isStarred(stop) ? 'star' : 'star-outline'}
            isSelected={isStarred(stop)}
            aria-label={`${isStarred(stop) ? 'Unstar' : 'Star'} ${stop.name}`}
            onPress={() => toggleStar(stop)}
        />
    );
}

StarButton.propTypes = {
    stop: stopPropType.isRequired,
};
