import { useState } from "react";
import { useNotices, useTransportVerbs } from "../../hooks/useTransports.js";
import { countOf } from "../../utils/words/countOf.js";
import { Banner } from "../Banner.js";

const SHOWN_LINES = 8;

/** A long one is folded, and can be put away only once all of it has been shown. */
const Notice = ({ id, title, lines }) => {
	const { dismissNotice } = useTransportVerbs();
	const [isUnfolded, setUnfolded] = useState(false);
	const shown = isUnfolded ? lines : lines.slice(0, SHOWN_LINES);
	const hidden = lines.length - shown.length;
	const action =
		hidden > 0
			? {
					label: `Show ${countOf(hidden, "more change")}`,
					onPress: () => setUnfolded(true),
				}
			: { label: "Got it", onPress: () => dismissNotice(id) };
	return <Banner title={title} lines={shown} action={action} />;
};

/** What the dispatcher has changed, until the driver has read it. All, or one transport's. */
export const Notices = ({ transportId }) =>
	useNotices()
		.filter(notice => !transportId || notice.transportId === transportId)
		.map(notice => <Notice key={notice.id} {...notice} />);
