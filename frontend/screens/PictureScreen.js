import { StyleSheet } from "react-native";
import { Picture } from "../components/tasks/Picture.js";
import { Frame } from "../components/Screen.js";

export const PictureScreen = ({ route: { params } }) => (
	<Frame>
		<Picture whole media={params.media} label={params.label} style={styles.picture} />
	</Frame>
);

const styles = StyleSheet.create({
	picture: { flex: 1 },
});
