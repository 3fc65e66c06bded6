import { useCampusTimeZone } from '../../hooks/useCampusTimeZone';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useSelectedCampusId } from '../../hooks/useSelectedCampusId';
import { getDateKey } from '../../lib/dateTime';
import { findMainTimeZone } from '../../lib/terms';

/** Returns the current time and date at the campus where the student has most classes. */
export function useScheduleClock(terms) {
    const currentTime = useCurrentTime();
    const selectedCampusTimeZone = useCampusTimeZone(useSelectedCampusId());
    const timeZone = findMainTimeZone(terms) ?? selectedCampusTimeZone;
    return { currentTime, timeZone, todayKey: getDateKey(currentTime, timeZone) };
}
