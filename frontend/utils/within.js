/** Resolves when `work` does, or after `ms`, whichever is first. */
export const within = (clock, ms, work) => {
	let timer;
	const timeUp = new Promise(resolve => {
		timer = clock.setTimeout(resolve, ms);
	});
	return Promise.race([work, timeUp]).finally(() => clock.clearTimeout(timer));
};
