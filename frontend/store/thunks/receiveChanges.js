import { indexById } from "../../../contract/indexById.js";
import { isUnread } from "../../../contract/vocabulary.js";
import { isExpired } from "../../utils/rules/directiveRules.js";
import { lostUnitNotices } from "../../utils/words/couplingNotices.js";
import { readTransportNews } from "../../utils/words/planNotices.js";
import { selectCopiedTransports, selectCouplings } from "../selectors/viewSelectors.js";
import { entriesOfList } from "../slices/copyLists.js";
import { changesReceived } from "../slices/copySlice.js";
import { accountChanged, selectAccount } from "../slices/sessionSlice.js";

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

// Of a withdrawn transport only the id comes. The phone keeps the rest, to show what it was.
const wholeTransports = (received, known) =>
	received.flatMap(transport => {
		if (transport.stops) return [transport];
		return known.has(transport.id) ? [{ ...known.get(transport.id), ...transport }] : [];
	});

// The last readable version of a transport stays in use.
const outdatedTransports = (unreadable, known) =>
	unreadable
		.filter(({ list, id }) => list === "transports" && known.has(id))
		.map(({ id }) => ({ ...known.get(id), outdated: true }));

const notYetIn = (copy, list, entries) => {
	if (entries.length === 0) return entries;
	const known = indexById(entriesOfList(copy[list], list));
	return entries.filter(entry => !known.has(entry.id));
};

const updateAccount = (account, { driver, vehicles, uploadUrl }) =>
	accountChanged({
		uploadUrl,
		driver: driver?.id === account.driver.id ? driver : account.driver,
		vehicles:
			vehicles.length > 0
				? [...indexById([...account.vehicles, ...vehicles]).values()]
				: account.vehicles,
	});

/** Takes one page of changes into the copy, and answers what in it is news to the driver. */
export const receiveChanges = (page, vehicleId) => (dispatch, getState) => {
	const state = getState();
	const known = indexById(selectCopiedTransports(state));
	const transports = wholeTransports(page.transports, known);
	const account = selectAccount(state);
	const now = page.serviceTime;
	const directives = page.directives.filter(directive => !isExpired(directive, now));
	const isOwn = ({ driverId = account.driver.id }) => driverId === account.driver.id;
	const unread = page.messages.filter(isUnread);
	const whole = indexById(transports);
	const told = page.transports.map(one =>
		readTransportNews(whole.get(one.id) ?? one, known.get(one.id), state.copy.notices),
	);
	const news = [
		...told.flatMap(one => one.news),
		...notYetIn(state.copy, "messages", unread).map(message => ({
			kind: "message",
			message,
		})),
		...notYetIn(state.copy, "directives", directives).map(directive => ({
			kind: "directive",
			directive,
		})),
	];
	const onVehicle = entry => ({ vehicleId, ...entry });

	dispatch(updateAccount(account, page));
	dispatch(
		changesReceived({
			lists: {
				...page,
				transports: [...outdatedTransports(page.unreadable, known), ...transports],
				couplings: page.couplings.map(onVehicle),
				tachoSnapshots: page.tachoSnapshots.filter(isOwn).map(onVehicle),
			},
			notices: [
				...told.flatMap(one => one.notices),
				...lostUnitNotices(page.couplings, selectCouplings(state), account.vehicles),
				...page.unreadable.map(unreadableNotice),
			],
			resolvedIds: [
				...transports.map(({ id }) => unreadableId("transports", id)),
				...told.flatMap(one => one.resolvedIds),
			],
			now,
		}),
	);
	return news;
};
