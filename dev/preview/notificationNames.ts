/** Set this localStorage key to `denied` to see the denied state. */
export const PERMISSION_KEY = 'preview/notification-permission';

/** The localStorage key that holds the scheduled notifications as JSON. */
export const SCHEDULED_KEY = 'preview/notifications';

/** Dispatch this CustomEvent on `window`, with a target as its detail, to simulate a tap. */
export const TAP_EVENT = 'preview/notification-tap';
