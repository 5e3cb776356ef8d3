import { useSelector } from "react-redux";
import { selectAccount, selectIsPaid } from "../store/slices/sessionSlice.js";
import { pickVehicle, signIn, signOut } from "../store/thunks/sessionThunks.js";
import { useVerbs } from "./useVerbs.js";

const VERBS = { signIn, signOut, pickVehicle };

export const useSession = () => {
	const account = useSelector(selectAccount);
	return {
		...useVerbs(VERBS),
		owner: account?.owner,
		driver: account?.driver,
		vehicles: account?.vehicles,
		vehicle: account?.vehicles.find(({ id }) => id === account.vehicleId),
		companyCode: useSelector(state => state.session.companyCode),
		lastUsername: useSelector(state => state.session.lapsed?.username),
		expired: useSelector(state => state.session.expired),
	};
};

export const useIsPaid = () => useSelector(selectIsPaid);
