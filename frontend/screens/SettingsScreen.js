import { Choices, SwitchRow } from "../components/ChoiceRows.js";
import { AboutRows } from "../components/day/AboutRows.js";
import { SignOutSheet } from "../components/day/SignOutSheet.js";
import { Row, RowGroup } from "../components/Row.js";
import { Screen } from "../components/Screen.js";
import { SheetButton } from "../components/Sheet.js";
import { useAction } from "../hooks/useAction.js";
import { useIsPaid, useSession } from "../hooks/useSession.js";
import { useSettings } from "../hooks/useSettings.js";

const navigationTypes = isPaid => [
	{ value: "external", icon: "map-outline", title: "External maps" },
	{
		value: "truck",
		icon: isPaid ? "navigate-outline" : "lock-closed-outline",
		title: "Truck navigation",
		detail: isPaid
			? "Follows the dispatcher's line"
			: "Not in your plan. External maps open instead.",
	},
	{
		value: "other",
		icon: "apps-outline",
		title: "Other",
		detail: "Pick an app each time",
	},
];

const DISPLAY_MODES = [
	{
		value: "auto",
		icon: "contrast-outline",
		title: "Auto",
		detail: "Follows sunrise and sunset",
	},
	{ value: "day", icon: "sunny-outline", title: "Day" },
	{ value: "night", icon: "moon-outline", title: "Night" },
];

export const SettingsScreen = () => {
	const isPaid = useIsPaid();
	const action = useAction();
	const { driver, companyCode } = useSession();
	const { changeSettings, setStaySignedIn, ...settings } = useSettings();

	const setting = name => ({
		value: settings[name],
		onChange: value => changeSettings({ [name]: value }),
	});

	return (
		<Screen action={action}>
			<Row
				icon="person-outline"
				title={driver.name}
				detail={`${companyCode} · ${isPaid ? "Paid" : "Basic"} plan`}
			/>
			<Choices
				label="Navigation"
				options={navigationTypes(isPaid)}
				{...setting("navType")}
			/>
			<RowGroup label="Alerts">
				<SwitchRow
					icon="camera-outline"
					tone="amber"
					title="Speed camera warnings"
					detail="In truck navigation. Illegal in some countries."
					{...setting("radarWarnings")}
				/>
				<SwitchRow
					icon="volume-high-outline"
					tone="amber"
					title="Voice notifications"
					{...setting("voice")}
				/>
			</RowGroup>
			<Choices label="Display mode" options={DISPLAY_MODES} {...setting("theme")} />
			<RowGroup label="Account">
				<SwitchRow
					icon="key-outline"
					tone="green"
					title="Stay signed in"
					value={settings.staySignedIn}
					onChange={stay => action.run(() => setStaySignedIn(stay))}
				/>
			</RowGroup>
			<AboutRows />
			<SheetButton tone="red" icon="log-out-outline" label="Sign out">
				{close => <SignOutSheet onClose={close} />}
			</SheetButton>
		</Screen>
	);
};
