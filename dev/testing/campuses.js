export const CAMPUSES = [
    { id: 'north', name: 'North Campus', lat: 41, lng: -89, timezone: 'America/Chicago' },
    { id: 'harbor', name: 'Harbor Campus', lat: 42, lng: -74, timezone: 'America/New_York' },
];
