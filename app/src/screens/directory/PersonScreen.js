import { useNavigation, useRoute } from '@react-navigation/native';

import { Placeholder } from '../../components/Placeholder';
import { QueryScrollView } from '../../components/QueryScrollView';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { useAuthSession } from '../../hooks/useAuthSession';
import { usePerson } from '../../hooks/usePerson';
import { SignInPrompt } from '../auth/SignInPrompt';
import { PersonDetail } from './PersonDetail';
import { PersonSkeleton } from './PersonSkeleton';

// Signed out, the API answers alike for a student and for an unknown id.
function UnavailablePerson() {
    const navigation = useNavigation();
    const { isSignedIn } = useAuthSession();

    return isSignedIn ? (
        <Placeholder
            icon="person-outline"
            title="Person unavailable"
            hint="They're no longer listed in the directory."
            actionLabel="Search the directory"
            onActionPress={() => navigation.popTo('Directory')}
        />
    ) : (
        <SignInPrompt
            title="Person unavailable"
            hint="They may have left the directory. If they're a student, sign in to see them."
        />
    );
}

export function PersonScreen() {
    const { query, savedContact, isUnavailable } = usePerson(useRoute().params.personId);

    return (
        <Screen title="">
            {isUnavailable ? (
                <ScreenScrollView onRefresh={query.refetch}>
                    <UnavailablePerson />
                </ScreenScrollView>
            ) : (
                <QueryScrollView query={query} subject="this person" skeleton={<PersonSkeleton />}>
                    {person => <PersonDetail person={person} savedContact={savedContact} />}
                </QueryScrollView>
            )}
        </Screen>
    );
}
