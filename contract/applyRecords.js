import { group } from "d3-array";
import { applyToCouplings } from "./apply/applyToCouplings.js";
import { applyToMessages } from "./apply/applyToMessages.js";
import { applyToRefuels } from "./apply/applyToRefuels.js";
import { applyToStatuses } from "./apply/applyToStatuses.js";
import { applyToTransports } from "./apply/applyToTransports.js";
import { KIND } from "./vocabulary.js";

const APPLIERS = {
	transports: applyToTransports,
	statuses: applyToStatuses,
	messages: applyToMessages,
	refuels: applyToRefuels,
	couplings: applyToCouplings,
};

/** The list that each kind of record changes. A position changes none. */
export const LIST_OF_KIND = {
	[KIND.accepted]: "transports",
	[KIND.rejected]: "transports",
	[KIND.arrived]: "transports",
	[KIND.departed]: "transports",
	[KIND.undone]: "transports",
	[KIND.reopened]: "transports",
	[KIND.result]: "transports",
	[KIND.extraLabel]: "transports",
	[KIND.damage]: "transports",
	[KIND.goodsLeft]: "transports",
	[KIND.statusOpened]: "statuses",
	[KIND.statusEntered]: "statuses",
	[KIND.statusRemoved]: "statuses",
	[KIND.message]: "messages",
	[KIND.messagesRead]: "messages",
	[KIND.refuel]: "refuels",
	[KIND.refuelCorrected]: "refuels",
	[KIND.refuelRemoved]: "refuels",
	[KIND.odometerDisputed]: "refuels",
	[KIND.coupled]: "couplings",
	[KIND.uncoupled]: "couplings",
};

/**
 * Applies records to whichever of the lists above `data` holds, and answers new lists.
 * The answer depends on which records exist, never on their order or on repeats.
 *
 * Transports come from `transportSchema` or `adoptTransport`. Records come from
 * `readRecord`, with `driverId` added, and `late` if the transport had already been
 * withdrawn or reassigned. One that names a `revision` below the transport's
 * `offerRevision` is of an earlier offer. A removal or an uncoupling that arrives before its
 * target leaves a bare entry, with no `start`, `at` or `coupledAt`, until the target comes.
 */
export const applyRecords = (data, records) => {
	const byList = group(records, record => LIST_OF_KIND[record.kind]);
	return Object.fromEntries(
		Object.entries(data).map(([list, entries]) => [
			list,
			APPLIERS[list](entries, list === "transports" ? records : (byList.get(list) ?? [])),
		]),
	);
};
