import { describeGoods } from "../../../contract/words/onBoard.js";
import { useDraft } from "../../hooks/useDraft.js";
import { identifiedGoods } from "../../utils/rules/cargoRules.js";
import { GoodsPicker } from "./GoodsPicker.js";

/** Asks about what was scanned or counted before the attempt failed, if anything was. With `isAsked`, only for such a reason. */
export const KeptGoods = ({ stop, draftKey, isAsked = () => true }) => {
	const draft = useDraft(draftKey, { keptTaskIds: [] });
	if (!isAsked(draft.values.reasonCode)) return null;
	const goods = identifiedGoods(stop).map(({ id, line }) => {
		const number = line.isLabel ? undefined : line.handedOver + line.extra - line.before;
		return { id, title: describeGoods({ ...line, number }, undefined, stop) };
	});
	return (
		<GoodsPicker
			label="Did the receiver keep any?"
			goods={goods}
			value={draft.values.keptTaskIds}
			onChange={keptTaskIds => draft.set({ keptTaskIds })}
		/>
	);
};
