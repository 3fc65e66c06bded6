import { useNavigation } from '@react-navigation/native';

import { useAuthSession } from '../../hooks/useAuthSession';
import { SchedulePlaceholder } from './SchedulePlaceholder';
import { StudentSchedule } from './StudentSchedule';

export function ScheduleScreen() {
    const navigation = useNavigation();
    const { userId, role } = useAuthSession();

    if (role === 'student') {
        return <StudentSchedule key={userId} />;
    }
    if (role) {
        return (
            <SchedulePlaceholder
                icon="school-outline"
                title="Schedules are for students"
                hint={`You're signed in as ${role}, so you have no classes here.`}
                actionLabel="See campus events"
                onActionPress={() => navigation.navigate('Events')}
            />
        );
    }
    return (
        <SchedulePlaceholder
            icon="calendar-outline"
            title="Sign in to see your classes"
            hint="Use your university email to get your schedule, rooms and instructors."
            actionLabel="Sign in"
            onActionPress={() => navigation.navigate('SignIn')}
        />
    );
}
