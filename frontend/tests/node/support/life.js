const never = () => new Promise(() => {});

/**
 * One run of the app's process. Once it has ended, nothing that it asks for happens and
 * nothing that it asked for is answered. `onStep` is told of each moment it could end in.
 */
export const createLife = () => {
	const sockets = [];

	const step = () => {
		if (life.isAlive) life.onStep?.();
		return life.isAlive ? undefined : never();
	};

	const mortal =
		call =>
		async (...args) => {
			await step();
			try {
				return await call(...args);
			} finally {
				await step();
			}
		};

	const whileAlive =
		listener =>
		(...args) =>
			life.isAlive && listener(...args);

	const mapValues = (object, change) =>
		Object.fromEntries(
			Object.entries(object).map(([key, value]) => [key, change(value, key)]),
		);

	const life = {
		isAlive: true,
		onStep: null,
		step,
		mortal,
		whileAlive,

		/** Looks each method up when it is called, so that a test can swap it at any time. */
		guard: part => mapValues(part, (_, name) => mortal((...args) => part[name](...args))),

		openSocket: (api, token, listeners) => {
			const socket = api.openSocket(token, mapValues(listeners, whileAlive));
			if (life.isAlive) sockets.push(socket);
			else socket.close();
			return socket;
		},

		end: () => {
			life.isAlive = false;
			sockets.forEach(socket => socket.close());
		},
	};
	return life;
};
