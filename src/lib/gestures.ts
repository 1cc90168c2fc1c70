/** Covers the two presses of a double tap, and is too short to aim a deliberate press. */
export const DOUBLE_TAP_TIMEOUT_MS = 350;
