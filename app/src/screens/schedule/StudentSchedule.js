import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { Notice } from '../../components/Notice';
import { Placeholder } from '../../components/Placeholder';
import { QueryContent } from '../../components/QueryContent';
import { QueryStatusBar } from '../../components/QueryStatusBar';
import { useAuthSession } from '../../hooks/useAuthSession';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSchedule } from '../../hooks/useSchedule';
import { findDefaultTerm, listSelectableTerms } from '../../lib/terms';
import { SignInPrompt } from '../auth/SignInPrompt';
import { ScheduleFrame } from './ScheduleFrame';
import { ScheduleSkeleton } from './ScheduleSkeleton';
import { TermPicker } from './TermPicker';
import { TermSchedule } from './TermSchedule';
import { useScheduleClock } from './useScheduleClock';

export function StudentSchedule() {
    const navigation = useNavigation();
    const query = useSchedule({ refetchOnMount: 'always' });
    const clock = useScheduleClock(query.data ?? []);
    const [selectedTermId, setSelectedTermId] = useState(null);
    const isSignInNeeded = useIsSignInNeeded();
    const openSignIn = () => navigation.navigate('SignIn');

    if (isSignInNeeded && !query.data) {
        return (
            <ScheduleFrame>
                <SignInPrompt
                    icon="time-outline"
                    title="Your sign-in has expired"
                    hint="Sign in again to see your classes."
                />
            </ScheduleFrame>
        );
    }

    const terms = listSelectableTerms(query.data ?? [], clock.todayKey);
    const term =
        terms.find(({ id }) => id === selectedTermId) ?? findDefaultTerm(terms, clock.todayKey);
    const statusBar = isSignInNeeded ? (
        <Notice
            icon="time-outline"
            message="Your sign-in has expired. Showing your saved schedule."
            actionLabel="Sign in"
            onActionPress={openSignIn}
        />
    ) : (
        <QueryStatusBar query={query} />
    );

    return (
        <ScheduleFrame
            onRefresh={isSignInNeeded ? openSignIn : query.refetch}
            headerActions={
                term && (
                    <TermPicker terms={terms} selectedTerm={term} onSelect={setSelectedTermId} />
                )
            }
        >
            {query.data && statusBar}
            <QueryContent
                query={query}
                subject="your schedule"
                skeleton={<ScheduleSkeleton />}
                hasStatusBar={false}
            >
                {() =>
                    term ? (
                        <TermSchedule
                            key={term.id}
                            term={term}
                            clock={clock}
                            updateTime={query.dataUpdatedAt}
                        />
                    ) : (
                        <Placeholder
                            icon="calendar-outline"
                            title="No schedule yet"
                            hint="Your classes appear here once the university publishes the term."
                        />
                    )
                }
            </QueryContent>
        </ScheduleFrame>
    );
}

/** True when the sign-in has expired and can be renewed. Opens SignIn if so at mount. */
function useIsSignInNeeded() {
    const navigation = useNavigation();
    const { isExpired } = useAuthSession();
    const isSignInNeeded = useIsOnline() && isExpired;
    const [wasSignInNeededAtMount] = useState(isSignInNeeded);

    useEffect(() => {
        if (wasSignInNeededAtMount) {
            navigation.navigate('SignIn');
        }
    }, [navigation, wasSignInNeededAtMount]);

    return isSignInNeeded;
}
