import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { dotted } from "../../../contract/words/results.js";
import { useAction } from "../../hooks/useAction.js";
import { useDraftVerbs, useUnsavedWork } from "../../hooks/useUnsavedWork.js";
import { Badge, Badges } from "../Badge.js";
import { Banner } from "../Banner.js";
import { Button, Buttons } from "../Button.js";
import { Card } from "../Card.js";
import { UNSAVED_LOOK } from "../looks.js";
import { Sheet } from "../Sheet.js";
import { Text } from "../Text.js";

const describeWork = ({ title, about }) => dotted(title, about);

/** For the row that leads to a form. */
export const UnsavedMark = () => (
	<Badges>
		<Badge {...UNSAVED_LOOK} />
	</Badges>
);

/** Each form can be opened, to save it, or discarded. `onGoOn` follows once none is left. */
const UnsavedSheet = ({ work, onGoOn, onClose }) => {
	const navigation = useNavigation();
	const { discardDrafts } = useDraftVerbs();
	const { run, error } = useAction();
	const open = ({ route }) => {
		onClose();
		navigation.navigate(route.name, route.params);
	};
	const discard = ({ id }) =>
		run(async () => {
			await discardDrafts([id]);
			if (work.length > 1) return;
			onClose();
			onGoOn?.();
		});
	return (
		<Sheet
			title="Save or discard?"
			text="Dispatch does not get what is not saved."
			error={error}
			onClose={onClose}
		>
			{work.map(one => (
				<Card key={one.id}>
					<Text variant="strong">{describeWork(one)}</Text>
					<Buttons>
						<Button
							tone="red"
							label="Discard"
							aria-label={`Discard ${one.title}`}
							onPress={() => discard(one)}
						/>
						<Button
							label="Open to save"
							aria-label={`Open to save ${one.title}`}
							onPress={() => open(one)}
						/>
					</Buttons>
				</Card>
			))}
		</Sheet>
	);
};

/** `beforeLeaving(goOn)` first asks about the stop's unsaved forms, but for the one that it leads to. */
export const useUnsavedGuard = stopKey => {
	const work = useUnsavedWork(stopKey);
	const [asked, setAsked] = useState(null);
	const workBefore = routeName => work.filter(({ route }) => route.name !== routeName);
	return {
		work,
		beforeLeaving: (goOn, routeName) =>
			workBefore(routeName).length > 0 ? setAsked({ goOn, routeName }) : goOn(),
		sheet: asked && (
			<UnsavedSheet
				work={workBefore(asked.routeName)}
				onGoOn={asked.goOn}
				onClose={() => setAsked(null)}
			/>
		),
	};
};

/** All unsaved forms, or one transport's. It reaches those of a stop that is no longer planned. */
export const UnsavedBanner = ({ transportId }) => {
	const work = useUnsavedWork({ transportId });
	const [isOpen, setOpen] = useState(false);
	if (work.length === 0) return null;
	return (
		<>
			<Banner
				icon={UNSAVED_LOOK.icon}
				title={UNSAVED_LOOK.label}
				lines={work.map(describeWork)}
				action={{ label: "Save or discard", onPress: () => setOpen(true) }}
			/>
			{isOpen && <UnsavedSheet work={work} onClose={() => setOpen(false)} />}
		</>
	);
};
