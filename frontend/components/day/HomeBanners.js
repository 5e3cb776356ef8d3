import { describeClockError, isClockWrong } from "../../../contract/clocks.js";
import { useClockError, useNow } from "../../hooks/useNow.js";
import { useConnection } from "../../hooks/useOutbox.js";
import { useIsOnDuty } from "../../hooks/usePosition.js";
import { countOf } from "../../utils/words/countOf.js";
import { Banner } from "../Banner.js";
import { Notices } from "../stop/Notices.js";
import { LimitBanners } from "./LimitBanners.js";
import { LocationBanner } from "./PermissionBanners.js";

export const HomeBanners = () => {
	const now = useNow();
	const isOnDuty = useIsOnDuty();
	const clockErrorMs = useClockError();
	const { offline, fetchError, unreadableRecords } = useConnection();
	return (
		<>
			<LimitBanners now={now} />
			{isOnDuty && (
				<LocationBanner effect="Dispatch can't see where you are, and your records have no place." />
			)}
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
			{!offline && isClockWrong(clockErrorMs) && (
				<Banner
					icon="time-outline"
					title={`This phone's clock is ${describeClockError(clockErrorMs)}`}
					lines={[
						"Your records get the wrong time. In the phone's settings, set the date and time to automatic.",
					]}
				/>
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
