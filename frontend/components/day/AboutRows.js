import { formatDay, formatTime } from "../../../contract/words/times.js";
import { openWebPage } from "../../device/links.js";
import { appVersion, privacyUrl, serviceAddress } from "../../device/settings.js";
import { useLastContact } from "../../hooks/useSettings.js";
import { Icon } from "../Icon.js";
import { Row, RowGroup } from "../Row.js";

/** Shows nothing where the operator has named no policy. */
export const PrivacyRow = () =>
	privacyUrl && (
		<Row
			icon="shield-checkmark-outline"
			tone="grey"
			title="Privacy policy"
			trailing={<Icon name="open-outline" tone="muted" />}
			onPress={() => openWebPage(privacyUrl)}
		/>
	);

/** What a driver reads out to IT. */
export const AboutRows = () => {
	const time = useLastContact();
	const facts = [
		`Version ${appVersion}`,
		`Service: ${serviceAddress.address}`,
		`Last contact: ${time ? `${formatDay(time)}, ${formatTime(time)}` : "none yet"}`,
	];
	return (
		<RowGroup>
			<Row
				icon="information-circle-outline"
				tone="grey"
				title="About"
				detail={facts.join("\n")}
			/>
			{privacyUrl && <PrivacyRow />}
		</RowGroup>
	);
};
