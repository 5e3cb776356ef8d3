import { inTurns } from "../../../contract/steps.js";
import { contactMade } from "../../store/slices/lastKnownSlice.js";
import { announceNews } from "../../store/thunks/alertThunks.js";
import { dropOld } from "../../store/thunks/housekeeping.js";
import {
	resendAfterRestore,
	retire,
	retryRefusedWork,
	selectAcknowledged,
} from "../../store/thunks/sentThunks.js";
import { hasSameEntries } from "../../utils/hasSameEntries.js";
import { throwSaveFailure } from "../../utils/words/saveFailure.js";
import { fetchPages } from "./fetchPages.js";
import { watchForLosses } from "./losses.js";
import { mergePage } from "./mergePage.js";
import { receiveChanges } from "./receiveChanges.js";

const readingsIn = ({ copy }) => [copy.tachoSnapshots, copy.temperatures];

/** One whole fetch: the pages, one alert for their news, and the tidying that they allow. */
export const fetchRound =
	({ link, signal, onReadings }) =>
	async (dispatch, getState, { connection, commit, clock, giveWay }) => {
		const acknowledged = selectAcknowledged(getState());
		const losses = watchForLosses(dispatch, getState);
		const news = [];
		let hasResent = false;
		// As the last reply gave it. The driver can set the phone's clock at any moment.
		let now;

		const takePage = async page => {
			now = page.serviceTime;
			losses.notePage(page);
			dispatch(retryRefusedWork(page));
			if (await dispatch(resendAfterRestore(page))) hasResent = true;
			if (signal.aborted) return;
			const merged = await inTurns(
				mergePage(getState(), page, acknowledged.records),
				giveWay,
			);
			if (signal.aborted) return;
			const readings = readingsIn(getState());
			news.push(...dispatch(receiveChanges(merged)));
			if (!hasSameEntries(readings, readingsIn(getState()))) onReadings();
			await giveWay?.();
			await commit("copy");
		};
		const onPage = page => takePage(page).catch(throwSaveFailure);

		try {
			await dispatch(fetchPages(link, signal, onPage));
			if (!signal.aborted && losses.askAfresh()) {
				await dispatch(fetchPages(link, signal, onPage));
				if (!signal.aborted) await onPage(losses.lostTransports());
			}
		} finally {
			if (connection.currentLink() === link)
				await Promise.allSettled([dispatch(announceNews(news))]);
		}
		if (signal.aborted) return;
		dispatch(contactMade(clock.now()));
		const lost = losses.lostRecords(acknowledged.records);
		if (!hasResent)
			await dispatch(retire(acknowledged, { lost, signal, now })).catch(throwSaveFailure);
		await giveWay?.();
		if (!signal.aborted) await dispatch(dropOld(now));
		await giveWay?.();
		await Promise.allSettled(
			["copy", "outbox", "sent", "session", "lastKnown"].map(commit),
		);
	};
