import { difference, isEqual, mapValues, pick } from "es-toolkit";
import { useState } from "react";
import { factsToSign, statementOf, timesToSign } from "../../contract/proof/statement.js";
import { languageOf, signerWords } from "../../contract/words/catalogue.js";
import { exportSignature, PAD } from "../device/signatureImage.js";
import { signatureForm } from "../utils/forms/taskForms.js";
import { lastSignerAt } from "../utils/rules/lastSigner.js";
import { stopAt } from "../utils/rules/transportRules.js";
import { useDraft } from "./useDraft.js";
import { useFileVerbs } from "./useFiles.js";
import { useForm } from "./useForm.js";
import { usePhoneNow } from "./useNow.js";
import { useStatuses } from "./useStatuses.js";
import { useTask } from "./useTask.js";
import { useTransport, useTransports } from "./useTransports.js";

// In the pad's own units, of which it is 600 wide.
const LARGEST_DOT = 20;

const isDot = strokes =>
	strokes
		.flat()
		.every(
			([x, y]) => Math.hypot(x - strokes[0][0][0], y - strokes[0][0][1]) <= LARGEST_DOT,
		);

const linesAdded = (transport, stop, { statement, language, times }) =>
	difference(statementOf(transport, stop, { language, times }), statement ?? []);

const AS_SIGNED = ["note", "statement", "language", "covers", "lat", "lon", "accuracyM"];

/** A slip in the name is mended with all else as it was signed. */
const renamed = (earlier, signerName) => ({
	...Object.fromEntries(AS_SIGNED.map(field => [field, earlier[field]])),
	signedAt: earlier.signedAt ?? earlier.doneAt,
	signerName,
});

/**
 * A signature's draft. Each stroke keeps the statement that was on screen, in its language,
 * and the first one freezes its times. Strokes made under other facts than today's are not on
 * the pad: `changedLines` then says what is new.
 */
export const useSignature = () => {
	const { stopKey, stop: lastKnownStop, earlier, draftKey, save, onSaved } = useTask();
	const { keepFile } = useFileVerbs();
	const transport = useTransport(stopKey.transportId) ?? {
		id: stopKey.transportId,
		stops: [],
	};
	const transports = useTransports();
	const { statuses } = useStatuses();
	const now = usePhoneNow();
	const draft = useDraft(draftKey, {
		signerName: earlier?.signerName ?? "",
		note: earlier?.note ?? "",
		strokes: [],
	});
	const signed = draft.values;
	const planned = stopAt(transport, stopKey);
	const stop = planned ?? lastKnownStop;
	const [language, setLanguage] = useState(languageOf(signed.language ?? stop.language));

	const hasInk = signed.strokes.length > 0;
	// If dispatch removes the stop, what the signer has seen stays as it is.
	const isFrozen = hasInk && !planned;
	const facts = isFrozen ? signed.facts : factsToSign(transport, stop);
	const isOutdated = hasInk && !isEqual(signed.facts, facts);
	const strokes = isOutdated ? [] : signed.strokes;
	const times = strokes.length > 0 ? signed.times : timesToSign(stop, statuses, now);
	const statement = isFrozen
		? signed.statement
		: statementOf(transport, stop, { language, times });
	const shown = {
		statement,
		facts,
		times,
		language: isFrozen ? signed.language : language,
	};

	const words = signerWords(language);
	const isRenaming =
		earlier &&
		strokes.length === 0 &&
		signed.signerName !== (earlier.signerName ?? "") &&
		signed.note === (earlier.note ?? "");
	const schema = signatureForm(isRenaming ? undefined : words.emptyPad);
	const form = useForm({ ...draft, values: { ...signed, strokes } }, schema);

	const saveName = ({ signerName }, { id }) =>
		save({ id, fields: renamed(earlier, signerName), keptMediaIds: earlier.mediaIds });
	const saveInk = async ({ signerName, note }, { id, values }) => {
		const image = await exportSignature({ strokes, ...PAD });
		const file = await keepFile({
			...image,
			fileName: "signature.png",
			isSignature: true,
		});
		const fields = { signerName, note, ...pick(values, ["statement", "language"]) };
		await save({ id, fields, files: [file] });
	};

	return {
		form,
		save: () => form.submit(isRenaming ? saveName : saveInk, onSaved),
		...shown,
		words,
		setLanguage,
		strokes,
		changedLines: isOutdated && linesAdded(transport, stop, signed),
		lastSigner: !earlier && !signed.signerName && lastSignerAt(stop, transports, now),
		isUntouched: !draft.isStarted,
		isDoubtful: strokes.length > 0 && !signed.signerName.trim() && isDot(strokes),
		isRenaming,
		addStroke: stroke => draft.set({ ...shown, strokes: [...strokes, stroke] }),
		clear: () => draft.set({ ...mapValues(shown, () => undefined), strokes: [] }),
	};
};
