import { describeGoods } from "../../../contract/words/onBoard.js";
import { useDraft } from "../../hooks/useDraft.js";
import { identifiedGoods } from "../../utils/rules/cargoRules.js";
import { GoodsPicker } from "./GoodsPicker.js";

/** Of a failing attempt's draft: the goods that it says were kept, and that still can be. */
export const keptIn = (stop, { keptTaskIds = [] }) => {
	const ticked = new Set(keptTaskIds);
	return identifiedGoods(stop).flatMap(({ id }) => (ticked.has(id) ? id : []));
};

/** Asks about what was scanned or counted before the attempt failed, if anything was. With `isAsked`, only for such a reason. */
export const KeptGoods = ({ stop, draftKey, isAsked = () => true }) => {
	const draft = useDraft(draftKey, { keptTaskIds: [] });
	if (!isAsked(draft.values.reasonCode)) return null;
	const goods = identifiedGoods(stop).map(({ id, line }) => ({
		id,
		title: describeGoods(
			{
				...line,
				number: line.isLabel ? undefined : line.handedOver + line.extra - line.before,
			},
			undefined,
			stop,
		),
	}));
	return (
		<GoodsPicker
			label="Did the receiver keep any?"
			goods={goods}
			value={draft.values.keptTaskIds}
			onChange={keptTaskIds => draft.set({ keptTaskIds })}
		/>
	);
};
