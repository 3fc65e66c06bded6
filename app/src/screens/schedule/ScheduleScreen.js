import { useNavigation } from '@react-navigation/native';

import { Placeholder } from '../../components/Placeholder';
import { useAuthSession } from '../../hooks/useAuthSession';
import { SignInPrompt } from '../auth/SignInPrompt';
import { ScheduleFrame } from './ScheduleFrame';
import { StudentSchedule } from './StudentSchedule';

export function ScheduleScreen() {
    const navigation = useNavigation();
    const { userId, role, isSignedIn } = useAuthSession();

    if (role === 'student') {
        return <StudentSchedule key={userId} />;
    }
    return (
        <ScheduleFrame>
            {isSignedIn ? (
                <Placeholder
                    icon="school-outline"
                    title="Schedules are for students"
                    hint={`You're signed in as ${role}, so you have no classes here.`}
                    actionLabel="See campus events"
                    onActionPress={() => navigation.navigate('Events')}
                />
            ) : (
                <SignInPrompt
                    icon="calendar-outline"
                    title="Sign in to see your classes"
                    hint="Use your university email to get your schedule, rooms and instructors."
                />
            )}
        </ScheduleFrame>
    );
}
