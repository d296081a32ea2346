export const SMALL_PHONE = { width: 320, height: 568 };
/** Of the on-screen keyboard on `SMALL_PHONE`. */
export const KEYBOARD_HEIGHT = 253;

/** A response for `route.fulfill`. */
export const SERVER_ERROR = { status: 503, json: { code: 'service_unavailable', message: '' } };
