import { useNavigation } from "@react-navigation/native";
import { attemptsAt } from "../../../contract/apply/attempts.js";
import { standingResults } from "../../../contract/rules/results.js";
import { isNone } from "../../../contract/vocabulary.js";
import { describeFinding } from "../../../contract/words/results.js";
import { useUnsavedWork } from "../../hooks/useUnsavedWork.js";
import { countOf } from "../../utils/words/countOf.js";
import { Badge, Badges } from "../Badge.js";
import { findingLook, UNSAVED_LOOK } from "../looks.js";
import { Row, RowGroup } from "../Row.js";
import { PhotoGrid } from "../tasks/Photos.js";
import { SectionLabel } from "../Text.js";
import { SyncMark } from "./SyncMark.js";

/** The evidence that belongs to no task: damage reports, and photos that went with a departure. */
export const StopReports = ({ stop, stopKey }) => {
	const navigation = useNavigation();
	const unsaved = useUnsavedWork(stopKey);
	const photoIds = attemptsAt(stop)
		.flatMap(attempt => attempt.departures)
		.flatMap(({ mediaIds = [] }) => mediaIds);
	return (
		<>
			<RowGroup label="Damage reports">
				{standingResults(stop.damages).map(report => (
					<Row
						key={report.id}
						{...findingLook({ problem: !isNone(report) })}
						title={describeFinding({ result: report })}
						detail={
							report.mediaIds.length > 0 && countOf(report.mediaIds.length, "photo")
						}
						onPress={() => navigation.navigate("Damage", { ...stopKey, report })}
					>
						<Badges>
							<SyncMark recordId={report.id} />
							{unsaved.some(work => work.reportId === report.id) && (
								<Badge {...UNSAVED_LOOK} />
							)}
						</Badges>
					</Row>
				))}
			</RowGroup>
			{photoIds.length > 0 && <SectionLabel>Photos on leaving</SectionLabel>}
			<PhotoGrid pictures={photoIds.map(id => ({ media: { id } }))} />
		</>
	);
};
