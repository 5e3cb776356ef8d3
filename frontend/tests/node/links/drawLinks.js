import fc from "fast-check";

const DROPS = ["resets", "stalls", "silent"];
const SPELLS = 12;
const DRAWS_PER_LINK = 4 + 2 * SPELLS;
const PHOTO_BITS = 300_000 * 8;
const PHOTO_SECONDS = 90;

/**
 * `[link, backlog]`, with each range drawn evenly on a log scale. Each link's windows and drops
 * vary by a factor of two. The backlog is an offline day, with photos for 90 s of the bandwidth.
 */
export const drawLinks = (seed, count) => {
	const shares = fc.sample(fc.noBias(fc.nat(10_000)), {
		seed,
		numRuns: count * DRAWS_PER_LINK,
	});
	const between = (least, most) => least * (most / least) ** (shares.shift() / 10_000);
	const tenths = value => Math.ceil(value * 10) / 10;

	return Array.from({ length: count }, (_, index) => {
		const bitsPerSecond = 1000 * Math.round(between(24, 4000));
		const roundTripMs = 10 * Math.round(between(10, 200));
		const upS = Math.max(5, (8 * roundTripMs) / 1000) * between(1, 4);
		const downS = between(1, 30);
		const spells = Array.from({ length: SPELLS }, () =>
			[upS, downS].map(least => tenths(least * between(1, 2))),
		);
		const [drop, proxy] = [DROPS[index % 3], index % 2 === 1];
		const photos = Math.ceil((bitsPerSecond * PHOTO_SECONDS) / PHOTO_BITS);
		return [
			{ bitsPerSecond, roundTripMs, spells, drop, proxy },
			{ results: 120, positions: 800, signatures: 5, photos },
		];
	});
};

const named = (kbit, roundTripMs, spells, drop, handshakeTrips = 1) => ({
	bitsPerSecond: kbit * 1000,
	roundTripMs,
	spells,
	drop,
	handshakeTrips,
});

/** Links on which a batch of a fixed size, or a long timeout, gets little or nothing through. */
export const HARD_LINKS = {
	"100 kbit/s, down 2 s in 15": [
		named(100, 600, [[13, 2]], "resets", 0),
		{ positions: 1000, photos: 1 },
	],
	"32 kbit/s, up 8 s in 20": [named(32, 600, [[8, 12]], "resets"), { results: 150 }],
	"64 kbit/s, up 8 s in 60, stalling": [
		named(64, 600, [[8, 52]], "stalls"),
		{ results: 300 },
	],
	"1 Mbit/s, 2 s round trip, up 8 s in 20": [
		named(1000, 2000, [[8, 12]], "resets"),
		{ photos: 5 },
	],
	"1 Mbit/s, one silent 3 s hole": [
		named(
			1000,
			300,
			[
				[5, 3],
				[3600, 0],
			],
			"silent",
		),
		{ positions: 1000, photos: 10 },
	],
	"1 Mbit/s, a silent 2 s hole every 20 s": [
		named(1000, 300, [[18, 2]], "silent"),
		{ photos: 20 },
	],
};

/** The seconds that `bytes` take if nothing is lost but each window's handshake and the last round trip. */
export const limitOf = (bytes, link) => {
	const { bitsPerSecond, roundTripMs, handshakeTrips = 2, spells } = link;
	const handshakeS = (handshakeTrips * roundTripMs) / 1000;
	let [leftS, passedS] = [(bytes * 8) / bitsPerSecond, 0];
	for (let index = 0; ; index++) {
		const [upS, downS] = spells[index % spells.length];
		if (handshakeS + leftS <= upS)
			return passedS + handshakeS + leftS + roundTripMs / 1000;
		leftS -= upS - handshakeS;
		passedS += upS + downS;
	}
};
