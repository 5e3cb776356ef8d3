import { DamageForm } from "../../components/tasks/DamageForm.js";
import { PlanWarning } from "../../components/tasks/PlanWarning.js";
import { SavedResult } from "../../components/tasks/SavedResult.js";
import { TakeBackButton } from "../../components/tasks/TakeBack.js";
import { usePlace } from "../../hooks/usePlace.js";
import { useStop, useTransportVerbs } from "../../hooks/useTransports.js";
import { DRAFT } from "../../utils/draftKeys.js";
import { resultOf } from "../../utils/forms/taskForms.js";

/** Damage that no task asked about. With `report` in the route, it corrects that report. */
export const DamageScreen = ({ navigation, route }) => {
	const place = usePlace(route);
	const stop = useStop(place);
	const { report } = route.params;
	const { reportDamage } = useTransportVerbs();
	return (
		<PlanWarning place={place} isRemoved={!stop} what="stop">
			<DamageForm
				draftKey={DRAFT.damage(place, report?.id)}
				earlier={report}
				save={(fields, record) =>
					reportDamage(place, { ...resultOf(fields, record), earlier: report })
				}
				onSaved={navigation.goBack}
				above={
					report && stop && <SavedResult stop={stop} findings={[{ result: report }]} />
				}
				below={report && <TakeBackButton place={place} finding={{ result: report }} />}
			/>
		</PlanWarning>
	);
};
