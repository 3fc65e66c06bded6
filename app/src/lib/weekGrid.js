// Geometry of the weekly timetable. Positions are wall-clock minutes at each class's campus.
import { clampDateKey, getWeekdayCode, listWeekDateKeys, shiftDateKey } from './calendarDates';

const DEFAULT_START_HOUR = 9;
const DEFAULT_END_HOUR = 17;

/** Converts "HH:mm" to minutes after midnight. */
export function toMinuteOfDay(time) {
    const [hour, minute] = time.split(':').map(Number);
    return hour * 60 + minute;
}

/** Returns Monday to Friday of dateKey's week, and each weekend day on which a class meets. */
export function listVisibleDateKeys(dateKey, classSessions) {
    const meetingDays = new Set(classSessions.flatMap(classSession => classSession.days));
    return listWeekDateKeys(dateKey).filter(
        (weekDateKey, index) => index < 5 || meetingDays.has(getWeekdayCode(weekDateKey)),
    );
}

/** Returns the date that term opens on: today within the term, past a weekend with no classes. */
export function getInitialDateKey(term, todayKey) {
    const dateKey = clampDateKey(todayKey, term);
    const hasRemainingDay = listVisibleDateKeys(dateKey, term.classSessions).at(-1) >= dateKey;
    const [nextMondayKey] = listWeekDateKeys(shiftDateKey(dateKey, 7));
    return hasRemainingDay ? dateKey : clampDateKey(nextMondayKey, term);
}

/** Returns the whole hours that contain the working day and every one of meetings. */
export function getHourRange(meetings) {
    const startHours = meetings.map(({ classSession }) => toMinuteOfDay(classSession.start) / 60);
    const endHours = meetings.map(({ classSession }) => toMinuteOfDay(classSession.end) / 60);
    return {
        startHour: Math.floor(Math.min(DEFAULT_START_HOUR, ...startHours)),
        endHour: Math.ceil(Math.max(DEFAULT_END_HOUR, ...endHours)),
    };
}

function groupOverlappingBlocks(blocks) {
    const groups = [];
    let groupEndMinute = -1;
    for (const block of blocks) {
        if (block.startMinute >= groupEndMinute) {
            groups.push([]);
        }
        groups.at(-1).push(block);
        groupEndMinute = Math.max(groupEndMinute, block.endMinute);
    }
    return groups;
}

function assignLanes(group) {
    const laneEndMinutes = [];
    const blocks = group.map(block => {
        const freeIndex = laneEndMinutes.findIndex(endMinute => endMinute <= block.startMinute);
        const laneIndex = freeIndex === -1 ? laneEndMinutes.length : freeIndex;
        laneEndMinutes[laneIndex] = block.endMinute;
        return { ...block, laneIndex };
    });
    return blocks.map(block => ({ ...block, laneCount: laneEndMinutes.length }));
}

/**
 * Returns { meeting, startMinute, endMinute, laneIndex, laneCount } for each of one day's meetings.
 * Overlapping meetings get separate lanes, so that none covers another.
 */
export function layOutMeetings(meetings) {
    const blocks = meetings
        .map(meeting => ({
            meeting,
            startMinute: toMinuteOfDay(meeting.classSession.start),
            endMinute: toMinuteOfDay(meeting.classSession.end),
        }))
        .sort((first, second) => first.startMinute - second.startMinute);
    return groupOverlappingBlocks(blocks).flatMap(assignLanes);
}
