import { DamageForm } from "../components/tasks/DamageForm.js";
import { usePlace } from "../hooks/usePlace.js";
import { useTransportVerbs } from "../hooks/useTransports.js";
import { DRAFT } from "../utils/draftKeys.js";

/** Damage that no task asked about. With `report` in the route, it corrects that report. */
export const DamageScreen = ({ navigation, route }) => {
	const place = usePlace(route);
	const { report } = route.params;
	const { reportDamage } = useTransportVerbs();
	return (
		<DamageForm
			draftKey={DRAFT.damage(place, report?.id)}
			earlier={report}
			onSave={({ value, ...damage }) =>
				reportDamage(place, { ...damage, fields: { value }, earlier: report })
			}
			onSaved={navigation.goBack}
		/>
	);
};
