import { currentToken } from "./api.js";
import { byId } from "./dom.js";
import { badge } from "./parts.js";

const state = { isConnected: false, isLoading: true, failure: undefined };

const mark = ({ isConnected, isLoading, failure }) => {
	if (failure) return badge("red", "Not up to date");
	if (!isConnected) return badge("amber", "Connecting…");
	return isLoading ? badge("grey", "Loading…") : badge("green", "Live");
};

// "Live" means both that the last load worked and that the next change will be heard of.
const update = changes => {
	const { failure } = Object.assign(state, changes);
	byId("connection").replaceChildren(currentToken() ? mark(state) : "");
	byId("page-error").textContent = failure?.message ?? "";
	byId("retry").hidden = !failure;
};

export const showConnected = isConnected => update({ isConnected });
export const showLoading = () => update({ isLoading: true, failure: undefined });
export const showLoaded = failure => update({ isLoading: false, failure });
