const LABELS_BY_MODE = {
    stale: 'Age the bus feed by 3 minutes',
    approaching: 'Put a bus 1 minute from its third stop',
    empty: 'Take all buses off the road',
    failing: 'Make the bus feed fail',
    live: 'Restore the bus feed',
};

export const busControls = Object.entries(LABELS_BY_MODE).map(([mode, label]) => ({
    label,
    run: ({ postDevApi }) => postDevApi('/dev/buses', { mode }),
}));
