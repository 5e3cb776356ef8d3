import { difference } from "es-toolkit";
import { z } from "zod";
import { Button } from "../components/Button.js";
import { Card } from "../components/Card.js";
import { Field, FieldError } from "../components/Field.js";
import { Screen } from "../components/Screen.js";
import { GoodsPicker } from "../components/stop/GoodsPicker.js";
import { DraftPhotos } from "../components/tasks/Photos.js";
import { useDraft } from "../hooks/useDraft.js";
import { useForm } from "../hooks/useForm.js";
import { usePhoneNow } from "../hooks/useNow.js";
import { usePhotos } from "../hooks/usePhotos.js";
import { usePlace } from "../hooks/usePlace.js";
import { useTransport, useTransportVerbs } from "../hooks/useTransports.js";
import { DRAFT } from "../utils/draftKeys.js";
import { typedText } from "../utils/forms/formFields.js";
import { leftOversByStop } from "../utils/rules/cargoRules.js";
import { describeGoods, describeWhose } from "../../contract/words/onBoard.js";

const leavingForm = choices =>
	z.object({
		where: typedText.min(1, "Say where the goods are, or who has them."),
		staying: z
			.array(z.string())
			.refine(
				staying => difference(choices, staying).length > 0,
				choices.length > 0
					? "Pick what you left."
					: "Nothing of this is on board any more.",
			),
	});

/** All goods start as picked, so the draft keeps those that are `staying`. */
export const LeaveGoodsScreen = ({ navigation, route }) => {
	const place = usePlace(route);
	const transport = useTransport(place.transportId);
	const now = usePhoneNow();
	const { leaveGoods } = useTransportVerbs();
	const stopId = route.params.ofAllStops ? undefined : place.stopId;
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
	const draft = useDraft(DRAFT.leaveGoods(place), { where: "", staying: [] });
	const form = useForm(draft, leavingForm(ids));
	const photos = usePhotos(draft);

	const save = () =>
		form.submit(({ where, staying }, { id, files }) => {
			const stays = new Set(staying);
			const goods = choices.flatMap(choice => (stays.has(choice.id) ? [] : choice.one));
			return leaveGoods(place.transportId, { id, goods, where, files });
		}, navigation.goBack);

	return (
		<Screen
			footer={
				<Button label="Save" icon="checkmark" busy={form.action.busy} onPress={save} />
			}
			error={form.action.error ?? form.summary}
		>
			<Card>
				<Field
					label="Where, or with whom?"
					placeholder="Depot, bay 4"
					returnKeyType="done"
					{...form.field("where")}
				/>
				<DraftPhotos draft={draft} photos={photos} takeLabel="Add photo" />
			</Card>
			<GoodsPicker
				label="What you left"
				goods={choices}
				value={difference(ids, draft.values.staying)}
				onChange={picked => draft.set({ staying: difference(ids, picked) })}
			/>
			<FieldError error={form.errors.staying} />
		</Screen>
	);
};
