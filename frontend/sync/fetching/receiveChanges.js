import { mapValues, memoize } from "es-toolkit";
import { applyRecords, LIST_OF_KIND } from "../../../contract/applyRecords.js";
import { indexById } from "../../../contract/indexById.js";
import { isUnread } from "../../../contract/vocabulary.js";
import {
	selectCopiedTransports,
	selectCouplings,
} from "../../store/selectors/viewSelectors.js";
import { changesReceived } from "../../store/slices/copySlice.js";
import { accountChanged, selectAccount } from "../../store/slices/sessionSlice.js";
import { isExpired } from "../../utils/rules/directiveRules.js";
import { lostUnitNotices } from "../../utils/words/couplingNotices.js";
import { readTransportNews } from "../../utils/words/planNotices.js";
import { entriesOfList } from "../storage/copyLists.js";

const UNREADABLE_NOUNS = {
	transports: "A transport",
	messages: "A message",
	directives: "A refuel directive",
};

const unreadableId = (list, id) => `unreadable ${list} ${id ?? ""}`;

const unreadableNotice = ({ list, id, error }) => ({
	id: unreadableId(list, id),
	title: `${UNREADABLE_NOUNS[list] ?? "Some data"} from dispatch can't be read`,
	lines: [`Tell your dispatcher: ${list}${id ? ` "${id}"` : ""}: ${error}.`],
});

// Whether a list also holds what other drivers did.
const IS_SHARED = { statuses: false, messages: false, refuels: true, couplings: true };

const updated = (entries, newer) => [...indexById([...entries, ...newer]).values()];

/** Takes one page from `mergePage` into the copy, and answers what in it is news to the driver. */
export const receiveChanges = page => (dispatch, getState) => {
	const state = getState();
	const { driver, vehicles, vehicleId } = selectAccount(state);
	const now = page.serviceTime;
	const knownIn = memoize(list => indexById(entriesOfList(state.copy[list], list)));
	const isOwn = ({ driverId = driver.id }) => driverId === driver.id;
	const onVehicle = entry => ({ vehicleId, ...entry });
	const sent = {
		...page,
		transports: page.transports.filter(({ stops }) => stops),
		couplings: page.couplings.map(onVehicle),
		tachoSnapshots: page.tachoSnapshots.filter(isOwn).map(onVehicle),
	};

	// What the page leaves out of an entry is not forgotten.
	const changed = mapValues(IS_SHARED, (isShared, list) => {
		const records = page.records.filter(
			record => LIST_OF_KIND[record.kind] === list && (isShared || isOwn(record)),
		);
		if (sent[list].length + records.length === 0) return [];
		const known = knownIn(list);
		const filled = sent[list].map(entry => ({ ...known.get(entry.id), ...entry }));
		const applied = applyRecords({ [list]: updated(known.values(), filled) }, records);
		return applied[list].filter(entry => entry !== known.get(entry.id));
	});

	const copied = indexById(selectCopiedTransports(state));
	const told = page.transports.map(one =>
		readTransportNews(one, copied.get(one.id), state.copy.notices),
	);
	const couplings = changed.couplings.filter(one => one.vehicleId === vehicleId);
	const notices = [
		...told.flatMap(one => one.notices),
		...lostUnitNotices(couplings, selectCouplings(state), vehicles),
		...page.unreadable.map(unreadableNotice),
	];
	const resolvedIds = [
		...told.flatMap(one => one.resolvedIds),
		...sent.transports
			.filter(({ outdated, withdrawnAt }) => !outdated || withdrawnAt)
			.map(({ id }) => unreadableId("transports", id)),
	];
	dispatch(
		accountChanged({
			uploadUrl: page.uploadUrl,
			driver: page.driver?.id === driver.id ? page.driver : driver,
			vehicles: updated(vehicles, page.vehicles),
		}),
	);
	dispatch(
		changesReceived({ lists: { ...sent, ...changed }, notices, resolvedIds, now }),
	);

	return [
		...told.flatMap(one => one.news),
		...changed.messages
			.filter(one => isUnread(one) && !knownIn("messages").has(one.id))
			.map(message => ({ kind: "message", message })),
		...page.directives
			.filter(one => !isExpired(one, now) && !knownIn("directives").has(one.id))
			.map(directive => ({ kind: "directive", directive })),
	];
};
