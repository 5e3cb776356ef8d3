/*
 * There are two clocks. The driver's own records and fixes are dated by the phone's. All
 * that dispatch dates, such as readings, time windows and its messages, is held against
 * the service's, which each fetch learns.
 */

/** How far the phone's clock is ahead of the service's, in ms. */
export const selectClockError = state => state.copy.clockErrorMs;

/** What the service's clock shows when the phone's shows `phoneTime`, both in ms. */
export const selectServiceTime = (state, phoneTime) =>
	phoneTime - selectClockError(state);
