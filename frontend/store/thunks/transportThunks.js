import { KIND } from "../../../contract/vocabulary.js";
import { selectTransport } from "../selectors/viewSelectors.js";
import { saveRecord } from "./recordThunks.js";

// The revision tells dispatch which offer is meant, if the transport is offered again.
const decide =
	({ payload, ...record }) =>
	(dispatch, getState) => {
		const revision = selectTransport(getState(), payload.transportId)?.revision;
		return dispatch(saveRecord({ ...record, payload: { ...payload, revision } }));
	};

export const acceptTransport = transportId =>
	decide({ kind: KIND.accepted, payload: { transportId } });

export const rejectTransport = ({ id, ...payload }) =>
	decide({ id, kind: KIND.rejected, payload });
