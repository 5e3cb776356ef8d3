import isEqual from "fast-deep-equal";
import { useState } from "react";
import { Button } from "../components/Button.js";
import { RefuelForm } from "../components/day/RefuelForm.js";
import { EmptyState } from "../components/EmptyState.js";
import { Screen } from "../components/Screen.js";
import { ConfirmSheet } from "../components/Sheet.js";
import { useDraft } from "../hooks/useDraft.js";
import { useNow } from "../hooks/useNow.js";
import { useRecentPosition } from "../hooks/usePosition.js";
import { useSession } from "../hooks/useSession.js";
import {
	useDirectives,
	useOwnRefuels,
	useVehicleRefuels,
	useVehicleVerbs,
} from "../hooks/useVehicle.js";
import { DRAFT } from "../utils/draftKeys.js";
import { refuelAsTyped } from "../utils/forms/refuelForm.js";
import { ROUTE } from "../utils/routes.js";
import { directiveAt, isStillAdvised } from "../utils/rules/directiveRules.js";

const NewRefuel = ({ navigation, directiveId }) => {
	const now = useNow();
	const position = useRecentPosition();
	const { vehicle } = useSession();
	const { logRefuel } = useVehicleVerbs();
	const advised = useDirectives().filter(one => isStillAdvised(one, now));
	const here =
		advised.find(({ id }) => id === directiveId) ?? directiveAt(advised, position);
	const draft = useDraft(
		DRAFT.refuel(vehicle?.id),
		refuelAsTyped({ stationName: here?.stationName }),
	);
	return (
		<RefuelForm
			draft={draft}
			refuels={useVehicleRefuels(vehicle?.id)}
			directives={here ? [here, ...advised] : advised}
			onSave={logRefuel}
			onSaved={() => navigation.popTo(ROUTE.refuel, { tab: "refuels" })}
		/>
	);
};

const Correction = ({ navigation, original }) => {
	const { correctRefuel, takeBackRefuel } = useVehicleVerbs();
	const [isTakingBack, setTakingBack] = useState(false);
	const saved = {
		...refuelAsTyped(original),
		keptMediaIds: original.receiptMediaId ? [original.receiptMediaId] : [],
	};
	const draft = useDraft(DRAFT.correctRefuel(original.id), saved);
	const directives = useDirectives().filter(({ id }) => id === original.directiveId);

	const save = ({ values, ...record }) => {
		const isChanged =
			record.files.length > 0 ||
			Object.keys(saved).some(name => !isEqual(saved[name], values[name]));
		return (
			isChanged &&
			correctRefuel(original, { ...record, keptMediaIds: values.keptMediaIds })
		);
	};

	return (
		<RefuelForm
			draft={draft}
			refuels={useVehicleRefuels(original.vehicleId)}
			corrected={original}
			directives={directives}
			onSave={save}
			onSaved={navigation.goBack}
		>
			<Button
				tone="red"
				icon="trash-outline"
				label="Take back"
				onPress={() => setTakingBack(true)}
			/>
			{isTakingBack && (
				<ConfirmSheet
					title="Take this refuel back?"
					text="It no longer counts. Dispatch still sees it, marked as taken back."
					confirm={{ label: "Take it back", tone: "red" }}
					onConfirm={() =>
						draft.submit(() => takeBackRefuel(original), navigation.goBack)
					}
					onClose={() => setTakingBack(false)}
				/>
			)}
		</RefuelForm>
	);
};

/** A new refuel, perhaps for `directiveId`, or with `refuelId` a correction. */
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
