import { isEqual } from "es-toolkit";
import { useState } from "react";
import { RefuelForm } from "../components/day/RefuelForm.js";
import { EmptyState } from "../components/EmptyState.js";
import { Screen } from "../components/Screen.js";
import { ConfirmButton } from "../components/Sheet.js";
import { useDraft, useHasDraft } from "../hooks/useDraft.js";
import { useNow } from "../hooks/useNow.js";
import { useRecentPosition } from "../hooks/usePosition.js";
import { useSession } from "../hooks/useSession.js";
import { useDirectives, useOwnRefuels, useVehicleVerbs } from "../hooks/useVehicle.js";
import { DRAFT } from "../utils/draftKeys.js";
import { refuelAsTyped } from "../utils/forms/refuelForm.js";
import { directiveAt, isStillAdvised } from "../utils/rules/directiveRules.js";

const NewRefuel = ({ navigation, directiveId, ...params }) => {
	const now = useNow();
	const position = useRecentPosition();
	const { vehicle } = useSession();
	const { vehicleId = vehicle?.id } = params;
	const { logRefuel } = useVehicleVerbs();
	const directives = useDirectives();
	const advised = directives.filter(one => isStillAdvised(one, now));
	const key = DRAFT.refuel(vehicleId, directiveId);
	// The station where the truck stands now says nothing of a refuel that was begun earlier.
	const [wasBegun] = useState(useHasDraft(key));
	const here =
		directives.find(({ id }) => id === directiveId) ??
		(wasBegun ? undefined : directiveAt(advised, position));
	const draft = useDraft(key, refuelAsTyped({ stationName: here?.stationName }));
	return (
		<RefuelForm
			draft={draft}
			vehicleId={vehicleId}
			directives={here ? [here, ...advised] : advised}
			onSave={record => logRefuel({ ...record, vehicleId })}
			onSaved={() => navigation.popTo("Refuel", { tab: "refuels" })}
		/>
	);
};

const Correction = ({ navigation, original }) => {
	const { correctRefuel, takeBackRefuel } = useVehicleVerbs();
	const saved = {
		...refuelAsTyped(original),
		keptMediaIds: original.receiptMediaId ? [original.receiptMediaId] : [],
	};
	const draft = useDraft(DRAFT.correctRefuel(original.id), saved);
	const directives = useDirectives().filter(
		one =>
			one.id === original.directiveId ||
			// An untouched station's name follows no directive that may have come since.
			(draft.values.stationName !== saved.stationName &&
				isStillAdvised(one, Date.parse(original.at))),
	);

	const save = ({ values, ...record }) => {
		const isChanged =
			record.files.length > 0 ||
			Object.keys(saved).some(name => !isEqual(saved[name], values[name]));
		return (
			isChanged &&
			correctRefuel(original, { ...record, keptMediaIds: values.keptMediaIds })
		);
	};
	const takeBack = () => draft.submit(() => takeBackRefuel(original), navigation.goBack);

	return (
		<RefuelForm
			draft={draft}
			vehicleId={original.vehicleId}
			corrected={original}
			directives={directives}
			onSave={save}
			onSaved={navigation.goBack}
		>
			<ConfirmButton
				button={{ tone: "red", icon: "trash-outline", label: "Take back" }}
				title="Take this refuel back?"
				text="It no longer counts. Dispatch still sees it, marked as taken back."
				confirm={{ label: "Take it back", tone: "red" }}
				onConfirm={takeBack}
			/>
		</RefuelForm>
	);
};

/** A new refuel, perhaps for `directiveId` or an earlier `vehicleId`, or with `refuelId` a correction. */
export const RefuelFormScreen = ({ navigation, route: { params = {} } }) => {
	const refuels = useOwnRefuels();
	const [original] = useState(() => refuels.find(({ id }) => id === params.refuelId));
	if (!params.refuelId) return <NewRefuel navigation={navigation} {...params} />;
	if (original) return <Correction navigation={navigation} original={original} />;
	return (
		<Screen>
			<EmptyState
				icon="checkmark-circle"
				title="Already changed"
				hint="This refuel has been corrected or taken back."
			/>
		</Screen>
	);
};
