import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { AppDialog } from '../../components/AppDialog';
import { Avatar } from '../../components/Avatar';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { SectionHeader } from '../../components/SectionHeader';
import { useToast } from '../../components/ToastProvider';
import { useAuthSession } from '../../hooks/useAuthSession';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { PERSON_TYPE_LABELS } from '../../lib/people';
import { joinDetails } from '../../lib/text';

function CurrentUserRow() {
    const { role } = useAuthSession();
    const user = useCurrentUser();

    return (
        <ListRow
            icon="person-outline"
            leading={user && <Avatar name={user.name} size={40} />}
            title={user?.name ?? 'Signed in'}
            subtitle={joinDetails([PERSON_TYPE_LABELS[role], user?.email])}
        />
    );
}

function SignInRow() {
    const navigation = useNavigation();
    const { isExpired } = useAuthSession();

    return (
        <ListRow
            icon={isExpired ? 'time-outline' : 'log-in-outline'}
            title={isExpired ? 'Sign in again' : 'Sign in'}
            subtitle={isExpired ? 'Your sign-in has expired' : 'See your classes and find students'}
            onPress={() => navigation.navigate('SignIn')}
        />
    );
}

function SignOutRow() {
    const { role, signOut } = useAuthSession();
    const showToast = useToast();
    const [isDialogVisible, setIsDialogVisible] = useState(false);
    const scheduleWarning = role === 'student' ? 'Your schedule is removed from this phone. ' : '';

    async function confirmSignOut() {
        await signOut();
        showToast("You're signed out");
    }

    return (
        <>
            <ListRow
                icon="log-out-outline"
                tone="error"
                title="Sign out"
                hasChevron={false}
                onPress={() => setIsDialogVisible(true)}
            />
            <AppDialog
                isVisible={isDialogVisible}
                title="Sign out?"
                message={`${scheduleWarning}Students are hidden from the directory and your saved contacts until you sign in again.`}
                confirmLabel="Sign out"
                isDestructive
                onConfirm={confirmSignOut}
                onClose={() => setIsDialogVisible(false)}
            />
        </>
    );
}

export function AccountSection() {
    const { isSignedIn, isExpired } = useAuthSession();

    return (
        <>
            <SectionHeader title="Account" />
            <RowGroup>
                {isSignedIn ? <CurrentUserRow /> : <SignInRow />}
                {(isSignedIn || isExpired) && <SignOutRow />}
            </RowGroup>
        </>
    );
}
