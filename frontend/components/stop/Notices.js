import { useNotices, useTransportVerbs } from "../../hooks/useTransports.js";
import { Banner } from "../Banner.js";

const SHOWN_LINES = 8;

const shortened = lines =>
	lines.length > SHOWN_LINES
		? [
				`${lines.length - SHOWN_LINES} earlier changes, and:`,
				...lines.slice(-SHOWN_LINES),
			]
		: lines;

/** What the dispatcher has changed, until the driver has read it. All, or one transport's. */
export const Notices = ({ transportId }) => {
	const { dismissNotice } = useTransportVerbs();
	return useNotices()
		.filter(notice => !transportId || notice.transportId === transportId)
		.map(({ id, title, lines }) => (
			<Banner
				key={id}
				title={title}
				lines={shortened(lines)}
				action={{ label: "Got it", onPress: () => dismissNotice(id) }}
			/>
		));
};
