import { activityName } from "../../contract/words/states.js";
import { LocationBanner } from "../components/day/PermissionBanners.js";
import { Field } from "../components/Field.js";
import { activityLook } from "../components/looks.js";
import { Screen } from "../components/Screen.js";
import { guardTap } from "../components/tapGuard.js";
import { Tile, TileGrid } from "../components/Tile.js";
import { useDraft } from "../hooks/useDraft.js";
import { useForm } from "../hooks/useForm.js";
import { useFixInAdvance } from "../hooks/usePosition.js";
import { useSession } from "../hooks/useSession.js";
import { useStatuses } from "../hooks/useStatuses.js";
import { DRAFT } from "../utils/draftKeys.js";
import { activitiesOf, noteForm } from "../utils/rules/activityRules.js";

export const StatusScreen = ({ navigation }) => {
	useFixInAdvance();
	const { driver } = useSession();
	const { current, openStatus } = useStatuses();
	const form = useForm(useDraft(DRAFT.status(), { note: "" }), noteForm);

	const pick = activity =>
		form.submit(
			({ note }, { id }) => openStatus({ id, activity, note }),
			() => navigation.popToTop(),
		);
	const toLog = {
		tone: "blue",
		icon: "list-outline",
		label: "Activity log",
		onPress: () => navigation.navigate("ActivityLog"),
	};

	return (
		<Screen error={form.action.error} next={toLog}>
			<LocationBanner effect="Your statuses are saved without coordinates." />
			<Field label="Note (optional)" returnKeyType="done" {...form.field("note")} />
			<TileGrid>
				{activitiesOf(driver).map(activity => {
					const look = activityLook(activity);
					const selected = activity === current?.activity;
					return (
						<Tile
							key={activity}
							label={activityName(activity)}
							selected={selected}
							badge={selected && { label: "Now", icon: "checkmark", tone: look.tone }}
							onPress={() => guardTap(() => pick(activity))}
							{...look}
						/>
					);
				})}
			</TileGrid>
		</Screen>
	);
};
