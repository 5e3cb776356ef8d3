import { difference } from "es-toolkit";
import { describeGoods, describeWhose } from "../../contract/words/onBoard.js";
import { Card } from "../components/Card.js";
import { Field, FieldError, NumberField } from "../components/Field.js";
import { Screen } from "../components/Screen.js";
import { GoodsPicker } from "../components/stop/GoodsPicker.js";
import { DraftPhotos } from "../components/tasks/Photos.js";
import { useDraft } from "../hooks/useDraft.js";
import { useForm } from "../hooks/useForm.js";
import { usePhoneNow } from "../hooks/useNow.js";
import { usePhotos } from "../hooks/usePhotos.js";
import { useStopKey } from "../hooks/useStopKey.js";
import { useTransport, useTransportVerbs } from "../hooks/useTransports.js";
import { DRAFT } from "../utils/draftKeys.js";
import {
	amountField,
	amountLeft,
	leavingForm,
	pickedIn,
} from "../utils/forms/leavingForm.js";
import { leftOversByStop } from "../utils/rules/cargoRules.js";

// A withdrawn round can have hundreds. Of more, the driver leaves some at a time.
const AMOUNTS_ASKED = 12;

export const LeaveGoodsScreen = ({ navigation, route }) => {
	const stopKey = useStopKey(route);
	const transport = useTransport(stopKey.transportId);
	const now = usePhoneNow();
	const { leaveGoods } = useTransportVerbs();
	const stopId = route.params.ofAllStops ? undefined : stopKey.stopId;
	const choices = (transport ? leftOversByStop(transport, now, stopId) : []).flatMap(
		({ stop, goods }) => {
			const detail = describeWhose(stop);
			return goods.map(one => ({
				id: [one.stopId, one.taskId, one.code].join("\n"),
				title: describeGoods(one, transport, stop),
				detail,
				one,
			}));
		},
	);
	const ids = choices.map(({ id }) => id);
	const draft = useDraft(DRAFT.leaveGoods(stopKey), { where: "", staying: [] });
	const form = useForm(draft, leavingForm(choices, draft.values));
	const photos = usePhotos(draft);

	const save = () =>
		form.submit(
			(left, { id, files }) => leaveGoods(stopKey.transportId, { id, files, ...left }),
			navigation.goBack,
		);

	return (
		<Screen
			action={form.action}
			next={{ label: "Save", icon: "checkmark", onPress: save }}
			error={form.action.error ?? form.summary}
		>
			<Card>
				<Field
					label="Where, or with whom?"
					placeholder="Depot, bay 4"
					returnKeyType="done"
					{...form.field("where")}
				/>
				<DraftPhotos photos={photos} takeLabel="Add photo" />
			</Card>
			<GoodsPicker
				label="What you left"
				goods={choices}
				value={difference(ids, draft.values.staying)}
				onChange={picked => draft.set({ staying: difference(ids, picked) })}
			/>
			<FieldError error={form.errors.staying} />
			{pickedIn(choices, draft.values)
				.filter(({ one }) => one.number && one.number !== 1)
				.slice(0, AMOUNTS_ASKED)
				.map(choice => (
					<NumberField
						key={choice.id}
						label={`${choice.detail}: how much of the ${choice.title}?`}
						rules={{ max: choice.one.number }}
						{...form.field(amountField(choice))}
						value={amountLeft(choice, draft.values)}
					/>
				))}
		</Screen>
	);
};
