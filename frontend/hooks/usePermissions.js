import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useDispatch } from "react-redux";
import {
	askForLocation,
	checkLocationAccess,
	selectShouldTrack,
} from "../store/thunks/positionThunks.js";

// One system question at a time: Android drops the second of two.
const askInTurn =
	explain =>
	async (dispatch, getState, { pushChannel }) => {
		await pushChannel.register();
		const access = await dispatch(checkLocationAccess());
		if (access === "undetermined") explain();
		else if (access === "askable" && selectShouldTrack(getState()))
			await dispatch(askForLocation());
	};

/** Once for each opening of the app. After that, Home's banner offers it. */
export const useAskForPermissions = () => {
	const dispatch = useDispatch();
	const navigation = useNavigation();
	useEffect(() => {
		let isOpen = true;
		const explain = () => isOpen && navigation.navigate("Location");
		dispatch(askInTurn(explain)).catch(() => {});
		return () => void (isOpen = false);
	}, [dispatch, navigation]);
};
