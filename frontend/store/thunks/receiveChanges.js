import { mapValues } from "es-toolkit";
import { applyRecords, LIST_OF_KIND } from "../../../contract/applyRecords.js";
import { indexById } from "../../../contract/indexById.js";
import { isUnread } from "../../../contract/vocabulary.js";
import { isExpired } from "../../utils/rules/directiveRules.js";
import { lostUnitNotices } from "../../utils/words/couplingNotices.js";
import { readTransportNews } from "../../utils/words/planNotices.js";
import { selectCopiedTransports, selectCouplings } from "../selectors/viewSelectors.js";
import { entriesOfList } from "../../sync/storage/copyLists.js";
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

const notYetIn = (copy, list, entries) => {
	if (entries.length === 0) return entries;
	const known = indexById(entriesOfList(copy[list], list));
	return entries.filter(entry => !known.has(entry.id));
};

// Whether a list also holds what other drivers did.
const IS_SHARED = { statuses: false, messages: false, refuels: true, couplings: true };

/** The entries of a list that the page changes. What it leaves out of one is not forgotten. */
const changedIn = (copy, list, sent, records) => {
	if (sent.length + records.length === 0) return [];
	const known = indexById(entriesOfList(copy[list], list));
	const filled = sent.map(entry => ({ ...known.get(entry.id), ...entry }));
	const entries = [...indexById([...known.values(), ...filled]).values()];
	return applyRecords({ [list]: entries }, records)[list].filter(
		entry => entry !== known.get(entry.id),
	);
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

/** Takes one page from `mergePage` into the copy, and answers what in it is news to the driver. */
export const receiveChanges = (page, vehicleId) => (dispatch, getState) => {
	const state = getState();
	const known = indexById(selectCopiedTransports(state));
	const transports = page.transports.filter(({ stops }) => stops);
	const account = selectAccount(state);
	const now = page.serviceTime;
	const directives = page.directives.filter(directive => !isExpired(directive, now));
	const isOwn = ({ driverId = account.driver.id }) => driverId === account.driver.id;
	const onVehicle = entry => ({ vehicleId, ...entry });
	const sent = { ...page, couplings: page.couplings.map(onVehicle) };
	const worked = mapValues(IS_SHARED, (isShared, list) =>
		changedIn(
			state.copy,
			list,
			sent[list],
			page.records.filter(
				record => LIST_OF_KIND[record.kind] === list && (isShared || isOwn(record)),
			),
		),
	);
	const couplings = worked.couplings.filter(one => one.vehicleId === vehicleId);
	const unread = worked.messages.filter(isUnread);
	const told = page.transports.map(one =>
		readTransportNews(one, known.get(one.id), state.copy.notices),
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

	dispatch(updateAccount(account, page));
	dispatch(
		changesReceived({
			lists: {
				...page,
				...worked,
				transports,
				tachoSnapshots: page.tachoSnapshots.filter(isOwn).map(onVehicle),
			},
			notices: [
				...told.flatMap(one => one.notices),
				...lostUnitNotices(couplings, selectCouplings(state), account.vehicles),
				...page.unreadable.map(unreadableNotice),
			],
			resolvedIds: [
				...transports
					.filter(({ outdated, withdrawnAt }) => !outdated || withdrawnAt)
					.map(({ id }) => unreadableId("transports", id)),
				...told.flatMap(one => one.resolvedIds),
			],
			now,
		}),
	);
	return news;
};
