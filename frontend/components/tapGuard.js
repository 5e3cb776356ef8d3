export const DOUBLE_TAP_MS = 500;

// One guard for all buttons: after a tap, the next action appears under the same finger.
let isGuarded = false;

/** Does `work`, unless this is the second tap of a double tap, on any button. */
export const guardTap = work => {
	if (isGuarded) return;
	isGuarded = true;
	setTimeout(() => (isGuarded = false), DOUBLE_TAP_MS);
	work();
};
