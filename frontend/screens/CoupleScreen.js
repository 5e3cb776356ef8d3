import { useRef } from "react";
import { Chips } from "../components/Chips.js";
import { AS_CODE, Field } from "../components/Field.js";
import { Screen } from "../components/Screen.js";
import { CodeCamera } from "../components/tasks/Viewfinder.js";
import { Detail } from "../components/Text.js";
import { haptics } from "../device/haptics.js";
import { useDraft } from "../hooks/useDraft.js";
import { useForm } from "../hooks/useForm.js";
import { useSession } from "../hooks/useSession.js";
import { useVehicleVerbs } from "../hooks/useVehicle.js";
import { DRAFT } from "../utils/draftKeys.js";
import { coupleForm, UNIT_TYPES } from "../utils/rules/unitRules.js";

const TYPE_OPTIONS = Object.entries(UNIT_TYPES).map(([value, label]) => ({
	value,
	label,
}));

export const CoupleScreen = ({ navigation }) => {
	const { vehicle } = useSession();
	const { coupleUnit } = useVehicleVerbs();
	const draft = useDraft(DRAFT.couple(), { unitId: "", unitType: "trailer" });
	const form = useForm(draft, coupleForm);
	const lastScanned = useRef(null);

	// A label that stays in view must not undo what the driver then types.
	const fillIn = unitId => {
		if (unitId === lastScanned.current) return;
		lastScanned.current = unitId;
		haptics.success();
		draft.set({ unitId });
	};
	const save = () =>
		form.submit((fields, { id }) => coupleUnit({ id, ...fields }), navigation.goBack);

	return (
		<Screen
			action={form.action}
			next={{ label: "Couple unit", icon: "link-outline", onPress: save }}
		>
			<CodeCamera onCode={fillIn} instead="Or type the ID." />
			<Field
				label="Unit ID"
				{...AS_CODE}
				returnKeyType="done"
				{...form.field("unitId")}
			/>
			<Chips label="Kind of unit" options={TYPE_OPTIONS} {...form.field("unitType")} />
			<Detail>
				It will be coupled to {vehicle.plate}. If it is on another vehicle, it is
				uncoupled from that first.
			</Detail>
		</Screen>
	);
};
