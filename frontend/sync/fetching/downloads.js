import { millisecondsInMinute } from "date-fns/constants";
import pLimit from "p-limit";
import { LIMITS } from "../../../contract/limits.js";
import { isUnread } from "../../../contract/vocabulary.js";
import { selectServiceTime } from "../../store/selectors/clockSelectors.js";
import { selectMessages } from "../../store/selectors/viewSelectors.js";
import { isOlderThan } from "../../utils/rules/ageing.js";
import {
	attachmentsOf,
	downloadName,
	isTheFile,
} from "../../utils/rules/downloadRules.js";
import { msSince } from "../msSince.js";

const FETCHED_AHEAD_DAYS = 7;

const isWorthFetching = (message, now) =>
	message.from === "dispatcher" &&
	(isUnread(message) ||
		!isOlderThan(FETCHED_AHEAD_DAYS, Date.parse(message.sentAt), now));

/** Downloads files for one sign-in. */
export const createDownloads = ({ store: { getState }, files, clock }, link) => {
	const underWay = new Map();
	const failures = new Map();
	const inTurn = pLimit(1);

	const download = async (media, name) => {
		if (await files.exists(name)) return name;
		const check = async part => {
			if (!(await isTheFile(part, media))) throw new Error("Something else came.");
		};
		await files.download({ ...(await link.mediaRequest(media)), check }, name);
		return name;
	};

	/** The name on this phone of a file `{id, remoteUrl?, sizeBytes?, mime?}`. */
	const obtain = media => {
		const name = downloadName(media.id);
		if (!underWay.has(name))
			underWay.set(
				name,
				download(media, name).finally(() => underWay.delete(name)),
			);
		return underWay.get(name);
	};

	// A broken download starts again, so the waits grow without end, to spare the data plan.
	const isDue = ({ id }) => {
		const { tries = 0, at = -Infinity } = failures.get(id) ?? {};
		return tries < 2 || msSince(clock, at) >= millisecondsInMinute * 2 ** tries;
	};

	const noteFailure = ({ id }) =>
		failures.set(id, { tries: (failures.get(id)?.tries ?? 0) + 1, at: clock.now() });

	const wantedAhead = () => {
		const now = selectServiceTime(getState(), clock.now());
		return selectMessages(getState())
			.filter(message => isWorthFetching(message, now))
			.reverse()
			.flatMap(attachmentsOf)
			.filter(media => isDue(media) && !(media.sizeBytes > LIMITS.fileBytes));
	};

	/** Gets the files of recent messages, newest first, so that they open with no signal. */
	const fetchWanted = async () => {
		for (const media of wantedAhead())
			await obtain(media).catch(() => noteFailure(media));
	};
	const fetchAhead = () => inTurn.pendingCount === 0 && inTurn(fetchWanted);

	return { obtain, fetchAhead };
};
