import isEqual from "fast-deep-equal";
import { statementOf } from "../../contract/proof/statement.js";
import { signatureForm } from "../utils/forms/taskForms.js";
import { stopAt } from "../utils/rules/transportRules.js";
import { useDraft } from "./useDraft.js";
import { useForm } from "./useForm.js";
import { useTransport } from "./useTransports.js";

// In the pad's own units, of which it is 600 wide.
const LARGEST_DOT = 20;

const isDot = strokes =>
	strokes
		.flat()
		.every(
			([x, y]) => Math.hypot(x - strokes[0][0][0], y - strokes[0][0][1]) <= LARGEST_DOT,
		);

/**
 * A signature's draft. The first stroke fixes the statement, and strokes made under another
 * statement than today's are not on the pad: `changedLines` then says what is new.
 */
export const useSignature = ({ place, stop, earlier, draftKey }) => {
	const transport = useTransport(place.transportId);
	const draft = useDraft(draftKey, {
		signerName: earlier?.signerName ?? "",
		note: earlier?.note ?? "",
		strokes: [],
	});
	const { statement: signedFor = [], signerName } = draft.values;
	const planned = stopAt(transport, place);
	// If dispatch removes the stop, what the signer has seen stays as it is.
	const statement =
		planned || signedFor.length === 0
			? statementOf(transport ?? { id: place.transportId, stops: [] }, planned ?? stop)
			: signedFor;
	const isOutdated = draft.values.strokes.length > 0 && !isEqual(signedFor, statement);
	const strokes = isOutdated ? [] : draft.values.strokes;

	return {
		form: useForm({ ...draft, values: { ...draft.values, strokes } }, signatureForm),
		statement,
		strokes,
		changedLines: isOutdated
			? statement.filter(line => !signedFor.includes(line))
			: undefined,
		isUntouched: !draft.isStarted,
		isDoubtful: strokes.length > 0 && !signerName.trim() && isDot(strokes),
		addStroke: stroke => draft.set({ statement, strokes: [...strokes, stroke] }),
		clear: () => draft.set({ statement: undefined, strokes: [] }),
	};
};
