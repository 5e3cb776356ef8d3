import { isDriving } from "../../utils/rules/drivingRules.js";
import { isStale, limitsReached } from "../../utils/rules/tachograph.js";
import { isOffer } from "../../utils/rules/transportRules.js";
import { describeNews } from "../../utils/words/newsWords.js";
import { selectServiceTime } from "../selectors/clockSelectors.js";
import {
	selectOpenStatus,
	selectTachoSnapshots,
	selectTransport,
	selectUnreadIds,
} from "../selectors/viewSelectors.js";
import { warningsRaised } from "../slices/copySlice.js";
import { selectIsPaid } from "../slices/sessionSlice.js";

/** An alert is `{title, body, summary, route, urgent?}`. Driving, only its summary is spoken. */
export const presentAlert =
	({ title, body, summary, route, urgent }) =>
	async (_dispatch, getState, { alerts }) => {
		const state = getState();
		const driving = isDriving(selectOpenStatus(state)?.activity, state.phone.lastFix);
		if (state.settings.voice) alerts.say(driving ? summary : title, { urgent });
		await alerts.show({ title, body, data: route });
	};

/** Each limit is announced once as it is crossed, and again only after it has cleared. */
const announceLimits =
	() =>
	async (dispatch, getState, { clock }) => {
		const state = getState();
		const now = selectServiceTime(state, clock.now());
		const snapshots = selectTachoSnapshots(state, now);
		const latest = snapshots.at(-1);
		if (!latest || !selectIsPaid(state) || isStale(latest, now)) return;
		const reached = limitsReached(snapshots, now);
		const announced = state.copy.raisedWarnings;
		const crossed = reached.filter(({ id }) => !announced.includes(id));
		if (crossed.length === 0 && reached.length === announced.length) return;
		dispatch(warningsRaised(reached.map(({ id }) => id)));
		for (const [index, limit] of crossed.entries()) {
			await dispatch(
				presentAlert({
					...limit,
					urgent: index === 0,
					route: { name: "Tachograph" },
				}),
			);
		}
	};

// The driver's own answer, or their reading it, may have come on a later page.
const isStillNews = (state, { kind, transport, message }) => {
	if (kind === "transport") return isOffer(selectTransport(state, transport.id));
	return kind !== "message" || selectUnreadIds(state).includes(message.id);
};

/** However much one fetch brought, it makes one alert. */
export const announceNews =
	news =>
	async (dispatch, getState, { pushChannel }) => {
		await dispatch(announceLimits());
		const current = news.filter(one => isStillNews(getState(), one));
		if (current.length > 0) await pushChannel.emit(describeNews(current));
	};
