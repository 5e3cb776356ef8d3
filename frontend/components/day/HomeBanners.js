import { useConnection } from "../../hooks/useOutbox.js";
import { countOf } from "../../utils/words/format.js";
import { Banner } from "../Banner.js";
import { LimitBanners } from "./LimitBanners.js";
import { Notices } from "../stop/Notices.js";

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
