import { act, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { setFontScale } from '../../../../../dev/testing/fontScale';
import { renderScreen } from '../../../../../dev/testing/renderScreen';
import { buildClassSession, buildTerm } from '../../../../../dev/testing/scheduleBuilders';
import { ScheduleScreen } from '../ScheduleScreen';
import { pressControl, renderSchedule } from './renderSchedule';

const FALL_TERM = buildTerm({
    id: 'fall',
    name: 'Fall 2026',
    startDate: '2026-08-24',
    endDate: '2026-12-11',
});
const TWO_TERMS = {
    terms: [FALL_TERM, buildTerm()],
    classSessions: [
        buildClassSession(),
        buildClassSession({ id: 'calculus', termId: 'fall', title: 'Calculus' }),
    ],
};

describe('week view', () => {
    test('shows a meeting on each of its days', async () => {
        await renderSchedule();

        const meetings = screen.getAllByRole('button', { name: /^Organic Chemistry, CHEM 231/ });

        expect(meetings).toHaveLength(3);
    });

    test('adds a Saturday column for a Saturday class', async () => {
        await renderSchedule({ classSessions: [buildClassSession({ days: ['SA'] })] });

        expect(screen.getByText('Sat')).toBeOnTheScreen();
        expect(screen.queryByText('Sun')).toBeNull();
    });

    test.each(['Organic Chemistry', 'Choir'])('opens %s although it overlaps', async title => {
        const choir = buildClassSession({ id: 'choir', title: 'Choir', start: '11:00' });
        await renderSchedule({ classSessions: [buildClassSession(), choir] });

        pressControl(new RegExp(`^${title},.*Monday`));

        expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
    });

    test('replaces the meetings of a no-class date with a label', async () => {
        await renderSchedule({ terms: [buildTerm({ noClassDates: ['2027-01-11'] })] });

        expect(screen.getByText('No classes')).toBeOnTheScreen();
        expect(screen.queryByRole('button', { name: /^Organic Chemistry,.*Monday/ })).toBeNull();
    });

    test('returns to the current week with Today', async () => {
        await renderSchedule();
        pressControl('Next week');
        expect(screen.getByText('Jan 18 – 22')).toBeOnTheScreen();

        pressControl('Today');

        expect(screen.getByText('Jan 11 – 15')).toBeOnTheScreen();
    });

    test('disables Previous week in the first week of the term', async () => {
        await renderSchedule();

        expect(screen.getByRole('button', { name: 'Previous week' })).toBeDisabled();
    });

    test('moves to the next week on a swipe to the left', async () => {
        await renderSchedule();

        act(() =>
            fireGestureHandler(getByGestureTestId('schedule-swipe'), [{ translationX: -90 }]),
        );

        expect(screen.getByText('Jan 18 – 22')).toBeOnTheScreen();
    });

    test('opens the day view from a column header', async () => {
        await renderSchedule();

        pressControl('Tuesday, January 12');

        expect(screen.getByText('No classes on Tuesday')).toBeOnTheScreen();
    });
});

describe('day view', () => {
    test('marks the class in progress', async () => {
        await renderSchedule({ currentTime: Date.parse('2027-01-11T11:00:00-06:00') });

        pressControl('Day', 'radio');

        expect(screen.getByText('Now · 30 min left')).toBeOnTheScreen();
    });

    test('marks a cancelled meeting', async () => {
        const classSession = buildClassSession({ cancelledDates: ['2027-01-11'] });
        await renderSchedule({ classSessions: [classSession] });

        pressControl('Day', 'radio');

        expect(screen.getByText('Cancelled')).toBeOnTheScreen();
    });

    test('is the default at 200% text size', async () => {
        setFontScale(2);

        await renderSchedule();

        expect(screen.getByRole('radio', { name: 'Day' })).toBeChecked();
    });

    test('stays selected after a restart', async () => {
        const { services, unmount } = await renderSchedule();
        await act(async () => pressControl('Day', 'radio'));
        unmount();

        await renderScreen(ScheduleScreen, { services });

        expect(await screen.findByRole('radio', { name: 'Day' })).toBeChecked();
    });
});

describe('term picker', () => {
    test('opens on the next term between terms', async () => {
        await renderSchedule({ ...TWO_TERMS, currentTime: Date.parse('2026-12-20T12:00:00Z') });

        expect(screen.getByRole('button', { name: 'Term: Spring 2027' })).toBeOnTheScreen();
    });

    test('shows the classes of the chosen term', async () => {
        await renderSchedule(TWO_TERMS);

        pressControl('Term: Spring 2027');
        pressControl(/Fall 2026/, 'radio');

        expect(screen.getByText('Calculus')).toBeOnTheScreen();
        expect(screen.queryByText('Organic Chemistry')).toBeNull();
    });

    test('explains a term without classes', async () => {
        await renderSchedule({ classSessions: [] });

        expect(screen.getByText('No classes in Spring 2027')).toBeOnTheScreen();
    });
});
