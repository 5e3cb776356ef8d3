export {
	countOf,
	formatAmount,
	formatBearing,
	formatDistance,
	formatMinutes,
	formatNumber,
} from "../../../contract/proof/format.js";
export {
	formatDay,
	formatSpan,
	formatTime,
	formatWhen,
} from "../../../contract/proof/times.js";
