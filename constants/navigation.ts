/**
 * The options of every stack. iOS 26 goes back on a swipe from anywhere, which would take the drags
 * that draw, pan a canvas or move a crop corner. The swipe from the edge still works.
 */
export const STACK_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };
