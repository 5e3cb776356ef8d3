/** Answers `inTurn(step)`, which runs each step once the one before has ended, well or badly. */
export const createTurns = () => {
	let last = Promise.resolve();
	return step => (last = last.then(step, step));
};
