/** Recognizable values that the checks send, and then look for in the server's output. */

export const TEXT_MARKER = 'x-injected';

/** A formula, an HTML tag, an attribute's end and a path at once. */
export const HOSTILE_TEXT = `=1+1 <${TEXT_MARKER}> "${TEXT_MARKER} '${TEXT_MARKER} ../é`;

export const COORDINATE_MARKER = '.86753091';
export const POSITION = { lat: 41.86753091, lng: -88.86753091 };
