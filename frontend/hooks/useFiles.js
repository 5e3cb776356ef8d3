import { useEffect, useState } from "react";
import { useDispatch, useSelector } from "react-redux";
import { files } from "../device/files.js";
import { openFile } from "../device/viewer.js";
import { keepFile } from "../store/thunks/draftFileThunks.js";
import { obtainFile } from "../store/thunks/fileThunks.js";
import { useVerbs } from "./useVerbs.js";

const VERBS = {
	keepFile,
	openAttachment: attachment => async dispatch => {
		const name = await dispatch(obtainFile(attachment));
		await openFile(name, { mime: attachment.mime, fileName: attachment.name });
	},
};

export const useFileVerbs = () => useVerbs(VERBS);

/** `{uri}` or `{error}` for a picture: a draft's file by `keptAs`, or any other by its id. */
export const usePictureUri = ({ id, remoteUrl, keptAs }) => {
	const dispatch = useDispatch();
	const offline = useSelector(state => state.phone.offline);
	const [found, setFound] = useState({});

	useEffect(() => {
		let isWanted = true;
		Promise.resolve(keptAs ?? dispatch(obtainFile({ id, remoteUrl })))
			.then(files.uri)
			.then(
				uri => ({ uri }),
				error => ({ error: error.message }),
			)
			.then(outcome => isWanted && setFound(outcome));
		return () => {
			isWanted = false;
		};
	}, [dispatch, id, remoteUrl, keptAs, offline]);

	return found;
};
