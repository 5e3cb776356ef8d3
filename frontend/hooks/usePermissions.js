import { useEffect } from "react";
import { useDispatch } from "react-redux";
import { checkLocationAccess } from "../store/thunks/positionThunks.js";

// One system question at a time: Android drops the second of two.
const askInTurn =
	() =>
	async (dispatch, _getState, { pushChannel }) => {
		await Promise.allSettled([dispatch(checkLocationAccess({ ask: true }))]);
		await pushChannel.register();
	};

export const useAskForPermissions = () => {
	const dispatch = useDispatch();
	useEffect(() => {
		dispatch(askInTurn());
	}, [dispatch]);
};
