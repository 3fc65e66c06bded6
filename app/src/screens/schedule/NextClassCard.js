import { useMemo } from 'react';

import { CardSkeleton } from '../../components/CardSkeleton';
import { QueryContent } from '../../components/QueryContent';
import { useAuthSession } from '../../hooks/useAuthSession';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useSchedule } from '../../hooks/useSchedule';
import { findNextMeeting } from '../../lib/classMeetings';
import { NextMeetingCard } from './NextMeetingCard';

function StudentNextClass() {
    const { isSignedIn } = useAuthSession();
    const query = useSchedule();
    const currentTime = useCurrentTime();
    const meeting = useMemo(
        () => findNextMeeting(query.data ?? [], currentTime),
        [query.data, currentTime],
    );
    if (!isSignedIn && !query.data) {
        return null;
    }

    return (
        <QueryContent
            query={query}
            subject="your next class"
            isCompact
            hasStatusBar={false}
            skeleton={<CardSkeleton count={1} height={128} />}
        >
            {() => meeting && <NextMeetingCard meeting={meeting} currentTime={currentTime} />}
        </QueryContent>
    );
}

/** Home's card. It renders nothing for a user who is not a student or has no class to come. */
export function NextClassCard() {
    const { userId, role } = useAuthSession();
    return role === 'student' ? <StudentNextClass key={userId} /> : null;
}
