import { isRefusal } from "../../../contract/apiError.js";
import { isPending, savedRecordsOf } from "../../store/slices/outboxRecords.js";
import { outboxActions } from "../../store/slices/outboxSlice.js";

// Enough under way to hide the round trips, and little enough to finish in a short
// stretch of signal. Android opens five connections to a host; one stays free for records.
const UPLOAD_WINDOW_BYTES = 700_000;
const UPLOADS_AT_ONCE = 4;
// A file that goes in pieces need not finish in one stretch, so it leaves room for others.
const MOST_OF_THE_WINDOW_BYTES = 300_000;

export const fileLane = (parts, { signatures }) => {
	const { dispatch, getOutbox, commit, files, resumer } = parts;
	const getUploadUrl = () => (resumer.goesWhole() ? undefined : parts.getUploadUrl());

	// By what is left, so that the next file starts out of step and fills the others' round trips.
	const shareOfWindow = ([{ id, sizeBytes }]) =>
		getUploadUrl()
			? Math.min(sizeBytes - resumer.bytesArrived(id), MOST_OF_THE_WINDOW_BYTES)
			: sizeBytes;

	const send = async ([unit], { link, signal, onMoved }) => {
		const { id, name, fileName, mime, sizeBytes, record } = unit;
		const which = { recordId: record.id, fileId: id };

		const answer = verdict => {
			resumer.forget(id);
			dispatch(outboxActions.fileAnswered({ ...which, ...verdict }));
			return { later: new Map() };
		};
		const onPartUrl = partUrl => {
			if (partUrl === unit.partUrl) return;
			dispatch(outboxActions.uploadBegun({ ...which, partUrl }));
			// If this write is lost, a kill costs the bytes sent so far and nothing else.
			commit().catch(() => {});
		};
		const onProgress = share => {
			// All of it may have left the phone long before dispatch has it.
			const percent = Math.min(Math.floor(share * 100), 99) || 0;
			if (!signal.aborted && percent !== getOutbox().percentSent[id])
				dispatch(outboxActions.uploadProgressed({ fileId: id, percent }));
		};
		const uploadUrl = getUploadUrl();
		const { resume, retryInMs, doubtPieces } = resumer.startTry(unit, {
			onMoved,
			onPartUrl,
		});

		try {
			// To the network layer, a missing file looks the same as no signal.
			if (!(await files.exists(name))) {
				return answer({ error: "The file is no longer on this phone." });
			}
			const media = {
				id,
				ownerType: record.kind,
				ownerId: record.id,
				file: await files.formPart(name, { fileName, mime }),
				sizeBytes,
				uploadUrl,
				resume,
				onProgress,
			};
			await link.uploadMedia(media, signal);
			return answer({});
		} catch (failure) {
			const soonMs = retryInMs(failure);
			if (soonMs !== undefined) return { later: new Map(), failure, retryInMs: soonMs };
			if (isRefusal(failure)) return answer({ error: failure.message });
			if (uploadUrl && !signal.aborted)
				doubtPieces(failure, () => link.sendRecords([], signal));
			return { later: new Map([[id, failure.message]]), failure };
		}
	};

	return {
		waiting: (outbox, owner) =>
			savedRecordsOf(outbox, owner).flatMap(record =>
				record.files
					.filter(file => isPending(file) && Boolean(file.isSignature) === signatures)
					.map(file => ({ ...file, record })),
			),
		hasRoom: requests =>
			requests.length < UPLOADS_AT_ONCE &&
			requests.reduce((sum, units) => sum + shareOfWindow(units), 0) <
				UPLOAD_WINDOW_BYTES,
		take: units => units.slice(0, 1),
		send,
	};
};
