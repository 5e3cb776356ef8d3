/* Long work is a generator, which yields wherever it may be interrupted. */

export function* mapInSteps(list, change) {
	const changed = [];
	for (let index = 0; index < list.length; index++) {
		changed.push(change(list[index], index));
		yield;
	}
	return changed;
}

export const atOnce = steps => {
	for (;;) {
		const { done, value } = steps.next();
		if (done) return value;
	}
};

/** `giveWay` answers a promise when something else should have the thread first. */
export const inTurns = async (steps, giveWay) => {
	for (;;) {
		const pause = giveWay?.();
		if (pause) await pause;
		const { done, value } = steps.next();
		if (done) return value;
	}
};
