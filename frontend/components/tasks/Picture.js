import { useNavigation } from "@react-navigation/native";
import { Image, StyleSheet, View } from "react-native";
import { RADIUS, SPACE } from "../../context/theme.js";
import { themedStyles } from "../../context/ThemeContext.js";
import { usePictureUri } from "../../hooks/useFiles.js";
import { Icon } from "../Icon.js";
import { Tappable } from "../Tappable.js";
import { Text } from "../Text.js";

/** `media` is `{id, remoteUrl?}`, with `keptAs` for a file that is only in a draft so far. */
export const Picture = ({ media, label, whole, style }) => {
	const styles = useStyles();
	const { uri, error } = usePictureUri(media);
	return (
		<View style={[styles.frame, style]}>
			{uri ? (
				<Image
					source={{ uri }}
					aria-label={label}
					resizeMode={whole ? "contain" : "cover"}
					style={StyleSheet.absoluteFill}
				/>
			) : (
				<Icon
					name={error ? "cloud-offline-outline" : "image-outline"}
					tone="muted"
					size={32}
				/>
			)}
			{whole && error ? <Text center>{error}</Text> : null}
		</View>
	);
};

export const Thumbnail = ({ media, label, whole, style }) => {
	const styles = useStyles();
	const navigation = useNavigation();
	return (
		<Tappable
			aria-label={`Open ${label}`}
			onPress={() => navigation.navigate("Picture", { media, label })}
		>
			<Picture
				media={media}
				label={label}
				whole={whole}
				style={[styles.thumbnail, style]}
			/>
		</Tappable>
	);
};

const useStyles = themedStyles(({ inset }) => ({
	frame: {
		alignItems: "center",
		justifyContent: "center",
		gap: SPACE.md,
		overflow: "hidden",
		backgroundColor: inset,
	},
	thumbnail: { aspectRatio: 4 / 3, borderRadius: RADIUS.control },
}));
