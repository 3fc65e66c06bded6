// From iOS 26 a swipe anywhere goes back by default, which would take over panning the map.
export const MAP_SCREEN_OPTIONS = { fullScreenGestureEnabled: false };
