import { useEffect, useMemo } from "react";
import { haptics } from "../device/haptics.js";
import { speech } from "../device/speech.js";
import { cameraAhead, planLeg, progressOn } from "../utils/geo/guidance.js";
import { useLiveFix } from "./useLiveFix.js";
import { useSettings } from "./useSettings.js";

const useAnnouncement = (subject, words) => {
	const { voice } = useSettings();
	useEffect(() => {
		if (!subject) return;
		haptics.warning();
		if (voice) speech.say(words, { urgent: true });
	}, [subject, words, voice]);
};

/** Follows the truck along the dispatcher's line to a stop. */
export const useGuidance = (transport, stopId) => {
	const { radarWarnings } = useSettings();
	const { fix, isLost } = useLiveFix();

	// The compiler would plan the leg again for each fix.
	const leg = useMemo(() => planLeg(transport, stopId), [transport, stopId]);
	const progress = fix && progressOn(leg, fix);
	const camera =
		fix && radarWarnings ? cameraAhead(transport.speedCameras, fix) : undefined;

	useAnnouncement(camera && `${camera.lat},${camera.lon}`, "Speed camera ahead");
	useAnnouncement(progress?.offRoute, "Off route");
	useAnnouncement(isLost, "Position lost");
	return { fix, isLost, progress, camera };
};
