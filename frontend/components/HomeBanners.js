import { useConnection } from "../hooks/useOutbox.js";
import { useTachoSnapshots } from "../hooks/useVehicle.js";
import { countOf, formatWhen } from "../utils/format.js";
import { isStale, limitsReached } from "../utils/tachograph.js";
import { Banner } from "./Banner.js";
import { Notices } from "./Notices.js";

// After a rest of this length, an old reading says nothing of the limits.
const OUTDATED_MS = 45 * 60 * 1000;

export const LimitBanners = ({ now }) => {
	const latest = useTachoSnapshots().at(-1);
	if (!latest || now - Date.parse(latest.at) > OUTDATED_MS) return null;
	return limitsReached(latest).map(({ id, title, body }) => (
		<Banner
			key={id}
			tone="red"
			icon="alarm-outline"
			title={title}
			lines={[body, isStale(latest, now) && `As of ${formatWhen(latest.at, now)}.`]}
		/>
	));
};

export const HomeBanners = ({ now }) => {
	const { offline, fetchError, unreadableRecords } = useConnection();
	return (
		<>
			<LimitBanners now={now} />
			{offline && (
				<Banner
					icon="cloud-offline-outline"
					title="You are offline"
					lines={[
						"Keep working. All is saved on the phone, and sent when the signal is back.",
					]}
				/>
			)}
			{!offline && fetchError && (
				<Banner title="No news from dispatch" lines={[fetchError]} />
			)}
			{unreadableRecords > 0 && (
				<Banner
					tone="red"
					title={`${countOf(unreadableRecords, "saved record")} can't be read`}
					lines={[
						"The phone's storage is damaged. The rest is safe. Ask your dispatcher what is missing.",
					]}
				/>
			)}
			<Notices />
		</>
	);
};
