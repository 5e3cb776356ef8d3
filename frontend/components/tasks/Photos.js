import { View } from "react-native";
import { RADIUS, SPACE } from "../../context/theme.js";
import { themedStyles } from "../../context/ThemeContext.js";
import { Banner } from "../Banner.js";
import { Button, SHARE_WIDTH } from "../Button.js";
import { CameraBanner } from "../day/PermissionBanners.js";
import { Line } from "../Layout.js";
import { Thumbnail } from "./Picture.js";

/** `pictures` are `{media, onRemove?}`. */
export const PhotoGrid = ({ pictures }) => {
	const styles = useStyles();
	return pictures.length === 0 ? null : (
		<Line wrap spread>
			{pictures.map(({ media, onRemove }, index) => (
				<View key={media.id} style={pictures.length === 1 ? styles.only : styles.cell}>
					<Thumbnail media={media} label={`photo ${index + 1}`} />
					{onRemove && (
						<Button
							iconOnly
							icon="trash-outline"
							tone="red"
							label={`Remove photo ${index + 1}`}
							onPress={onRemove}
							style={styles.remove}
						/>
					)}
				</View>
			))}
		</Line>
	);
};

/** A draft's photos, with those in its `keptMediaIds`, which a correction carries over. */
export const DraftPhotos = ({
	draft,
	photos,
	takeLabel,
	withoutCamera = "You can go on without a photo.",
}) => {
	const { keptMediaIds = [] } = draft.values;
	const pictures = [
		...keptMediaIds.map(id => ({
			media: { id },
			onRemove: () =>
				draft.set({ keptMediaIds: keptMediaIds.filter(kept => kept !== id) }),
		})),
		...draft.files.map(file => ({
			media: { id: file.id, keptAs: file.name },
			onRemove: () => draft.removeFile(file),
		})),
	];
	return (
		<>
			{photos.denied && <CameraBanner instead={withoutCamera} />}
			{photos.error && <Banner tone="red" title={photos.error} />}
			<PhotoGrid pictures={pictures} />
			{takeLabel && !photos.isFull && (
				<Line>
					<Button
						tone="blue"
						icon="camera-outline"
						label={takeLabel}
						onPress={photos.take}
						style={SHARE_WIDTH}
					/>
					<Button
						tone="grey"
						iconOnly
						icon="images-outline"
						label="Choose from gallery"
						onPress={photos.pick}
					/>
				</Line>
			)}
		</>
	);
};

const useStyles = themedStyles(({ card }) => ({
	only: { width: "100%" },
	cell: { width: "47%" },
	remove: {
		position: "absolute",
		top: SPACE.xs,
		right: SPACE.xs,
		borderRadius: RADIUS.button,
		backgroundColor: card,
	},
}));
