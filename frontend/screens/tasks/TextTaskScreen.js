import { useState } from "react";
import { Keyboard, StyleSheet } from "react-native";
import { kindName } from "../../../contract/words/results.js";
import { Button } from "../../components/Button.js";
import { CameraBanner } from "../../components/day/PermissionBanners.js";
import { AS_TYPED, Field } from "../../components/Field.js";
import { AnswerForm } from "../../components/tasks/AnswerForm.js";
import { useCamera, Viewfinder } from "../../components/tasks/Viewfinder.js";
import { RADIUS } from "../../context/theme.js";
import { haptics } from "../../device/haptics.js";
import { useDraft } from "../../hooks/useDraft.js";
import { useForm } from "../../hooks/useForm.js";
import { readForm } from "../../utils/forms/formFields.js";
import { textForm } from "../../utils/forms/taskForms.js";

// A part of its own, so that the camera is asked for only once the driver wants it.
const CodeCamera = ({ onCode }) => {
	const camera = useCamera();
	return camera.denied ? (
		<CameraBanner instead="Or type it." />
	) : (
		<Viewfinder camera={camera} onCode={onCode} style={styles.camera} />
	);
};

export const TextTaskScreen = ({ earlier, draftKey, save, onSaved, ...frame }) => {
	const { task } = frame;
	const draft = useDraft(draftKey, {
		value: earlier?.value ?? "",
		symbology: earlier?.symbology ?? "",
		note: earlier?.note ?? "",
	});
	const schema = textForm(task);
	const form = useForm(draft, schema);
	const [isScanning, setScanning] = useState(false);
	const differs = readForm(schema, { ...draft.values, note: "" }).value?.mismatch;

	const fillIn = (value, symbology) => {
		haptics.success();
		draft.set({ value, symbology });
		setScanning(false);
	};
	const toggleCamera = () => {
		Keyboard.dismiss();
		setScanning(!isScanning);
	};
	return (
		<AnswerForm
			{...frame}
			form={form}
			warning={differs && "This is not the expected one"}
			onSave={() => form.submit(save, onSaved)}
		>
			<Field
				{...AS_TYPED}
				label={kindName(task)}
				returnKeyType="done"
				{...form.field("value")}
				onChange={value => draft.set({ value, symbology: "" })}
			/>
			{isScanning && <CodeCamera onCode={fillIn} />}
			<Button
				tone="blue"
				icon="barcode-outline"
				label={isScanning ? "Stop scanning" : "Scan it"}
				onPress={toggleCamera}
			/>
		</AnswerForm>
	);
};

const styles = StyleSheet.create({
	camera: { height: 200, borderRadius: RADIUS.control },
});
