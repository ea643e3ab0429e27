/** The outer page's, whether or not the phone is framed beside the panel. */
const query = new URLSearchParams(window.parent.location.search);

/** Each name is a phone of its own, with its own storage and machines. */
export const PHONE_NAME = query.get('phone') || 'a';

/** This phone rides with the one in the window that opened it, and shares its machines. */
export const RIDES_ALONG = query.has('along');

/** The phone's text size setting: 1.3 is 130%. */
export const FONT_SCALE = Number(query.get('text')) || 1;
