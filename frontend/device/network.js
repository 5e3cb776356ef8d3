import { addNetworkStateListener, getNetworkStateAsync } from "expo-network";
import { lifecycle } from "./lifecycle.js";

export const network = {
	/** A cue for the banner and for retrying. Only a request shows whether dispatch answers. */
	watch: onChange => {
		let wasOnline;
		let heard = 0;
		// Not `isInternetReachable`, which is false on a depot's private network.
		const report = ({ isConnected }) => {
			heard++;
			const isOnline = isConnected !== false;
			if (isOnline === wasOnline) return;
			wasOnline = isOnline;
			onChange(isOnline);
		};
		const check = async () => {
			const heardBefore = heard;
			const state = await getNetworkStateAsync().catch(() => ({}));
			if (heard === heardBefore) report(state);
		};

		const subscription = addNetworkStateListener(report);
		const stopRechecking = lifecycle.onForeground(check);
		check();
		return () => {
			heard++;
			subscription.remove();
			stopRechecking();
		};
	},
};
