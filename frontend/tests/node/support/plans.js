const times = (count, make) => Array.from({ length: count }, (_, i) => make(i + 1));

/** Stops are `s1`, `s2`, …, and the tasks of `s1` are `s1-1`, `s1-2`, …. */
export const planOf = ({ stops = 1, tasks = 1, kind = "barcode", ...fields } = {}) => ({
	id: "T1",
	driverId: "paid",
	cargo: "Pallets",
	...fields,
	stops: times(stops, seq => ({
		id: `s${seq}`,
		seq,
		address: `Dock Road ${seq}`,
		lat: 53.5,
		lon: 9.9,
		tasks: times(tasks, number => ({ id: `s${seq}-${number}`, kind })),
	})),
});

export const FIRST_STOP = { transportId: "T1", stopId: "s1" };

/** A drive with a fix every 30 s, each of which is due as a ping. */
export const fixesFrom = (start, count) =>
	times(count, step => ({
		lat: 53.5 + step / 10_000,
		lon: 9.9 + step / 7000,
		speedKmh: 60 + (step % 25),
		heading: step % 360,
		time: start + step * 30_000,
	}));
