import { group } from "d3-array";
import { partition, pick, uniq } from "es-toolkit";
import { applyRecords, LIST_OF_KIND } from "../contract/applyRecords.js";
import { indexById } from "../contract/indexById.js";
import { readChanges } from "../contract/schemas/protocol.js";
import { KIND } from "../contract/vocabulary.js";
import { expect, lacksUnless } from "./expect.js";

const WHOLE = "all of it";

// What the protocol's first release did not ask a service to keep.
const ADDITIONS = new Set([
	...["outcome", "place", "keptTaskIds", "clockErrorMs", "symbology", "language"],
	...["signedAt", "uncoupling", "stop.departed.note", "transport.rejected.note"],
	...["signerLabel", "internal", "options", "min", "max"].map(name => `asked.${name}`),
]);

// It also let one send only a stop's times and results. Those must still say this much.
const OF_ANY_RESULT =
	/^(all of it|stopId|doneAt|value|number|unit|note|mediaIds|signerName|blockedReason|replaces)$/;

// In a service that applies records, these show a record's kind, time, owner and effect.
const WORKED_OUT = [
	...["step", "status", "at", "doneAt", "start", "stopId"],
	...["end", "removed", "removal", "dispute", "uncoupledAt", "uncoupling"],
];
const OF_A_STOP = "visits undos takeBacks reopenings damages extras goodsLeft".split(" ");
const OF_A_DAY = ["statuses", "messages", "refuels", "couplings"];

/** The entries that records have become, where a service applies them. */
export const entriesOf = ({ decisions = [], stops = [] }) => [
	...decisions,
	...stops.flatMap(stop =>
		[...OF_A_STOP.map(list => stop[list]), ...stop.tasks.map(task => task.results)]
			.flat()
			.map(entry => ({ ...entry, stopId: stop.id })),
	),
];

const entriesById = changes =>
	indexById([
		...changes.transports.flatMap(entriesOf),
		...OF_A_DAY.flatMap(list => changes[list]),
	]);

const differences = (sent, back, path = []) => {
	if (typeof sent !== "object" || !back) return sent === back ? [] : [path.join(".")];
	return Object.entries(sent).flatMap(([name, part]) =>
		differences(part, back[name], Array.isArray(sent) ? path : [...path, name]),
	);
};

/** What `changes` lacks of the records, as `{kind, field}`: handed back as sent, or applied. */
const lossesIn = (changes, sent, transport) => {
	const lists = Object.fromEntries(OF_A_DAY.map(list => [list, []]));
	const applied = applyRecords({ ...lists, transports: [transport] }, sent);
	const due = entriesById(readChanges({ ...applied, cursor: changes.cursor }).value);
	const entries = entriesById(changes);
	const records = indexById(changes.records);
	const handsBack = sent.some(({ id }) => records.has(id));

	const lostOf = ({ id, kind, at, payload }) => {
		const back = records.get(id);
		if (back) return differences({ ...payload, kind, at }, { ...back.payload, ...back });
		if (!due.has(id)) return handsBack && LIST_OF_KIND[kind] ? [WHOLE] : [];
		if (!entries.has(id)) return [WHOLE];
		const kept = pick(due.get(id), [...Object.keys(payload), ...WORKED_OUT]);
		return differences(kept, entries.get(id));
	};
	return sent.flatMap(record => lostOf(record).map(field => ({ ...record, field })));
};

const isAddition = ({ kind, field }) => {
	const [first, second] = field.split(".");
	const names = [first, `${first}.${second}`, `${kind}.${first}`];
	return names.some(name => ADDITIONS.has(name));
};

const sendsOnlyTimes = ({ transports }, { id }) =>
	entriesOf(transports.findLast(one => one.id === id) ?? {}).some(
		visit => visit.step === "departed" && !visit.id,
	);

const isBeyondTimes = ({ kind, field }) =>
	LIST_OF_KIND[kind] === "transports" &&
	!(kind === KIND.result && OF_ANY_RESULT.test(field));

const inWords = losses =>
	[...group(losses, ({ kind }) => kind)]
		.map(([kind, lost]) => `${kind}: ${uniq(lost.map(({ field }) => field)).join(", ")}`)
		.join("; ");

/**
 * Compares the records with what this phone is sent from `since` on, and with what a new one
 * is. `withoutAny` is the cost of a service that may do without them, if none comes back.
 */
export const expectBack = async (phone, sent, { since, transport, withoutAny }) => {
	const fetches = [await phone.fetchAll(since), await phone.fetchAll()];
	const ids = new Set([transport.id, ...sent.map(({ id }) => id)]);
	const isOurs = ({ id }) => ids.has(id);
	const spoilt = fetches.flatMap(({ unreadable }) => unreadable).find(isOurs);
	expect(!spoilt, `The app can't read ${spoilt?.list} ${spoilt?.id}: ${spoilt?.error}.`);
	const back = fetches.flatMap(one => [...one.records, ...entriesById(one).values()]);
	lacksUnless(!withoutAny || back.some(isOurs), withoutAny);
	const losses = fetches.flatMap(changes => lossesIn(changes, sent, transport));
	const isPlain = sendsOnlyTimes(fetches[1], transport);
	const [optional, needed] = partition(
		losses,
		loss => isAddition(loss) || (isPlain && isBeyondTimes(loss)),
	);
	expect(needed.length === 0, `/changes loses or changes ${inWords(needed)}.`);
	lacksUnless(optional.length === 0, `/changes leaves out ${inWords(optional)}.`);
};
