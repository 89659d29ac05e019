/** A second tap on a set's checkbox within this time belongs to a double tap. */
export const TICK_DOUBLE_TAP_MS = 400;
