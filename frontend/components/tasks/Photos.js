import { ActivityIndicator, View } from "react-native";
import { RADIUS, SPACE } from "../../context/theme.js";
import { themedStyles, useInk } from "../../context/ThemeContext.js";
import { useFileSyncState } from "../../hooks/useOutbox.js";
import { Banner } from "../Banner.js";
import { Button, Buttons } from "../Button.js";
import { CameraBanner } from "../day/PermissionBanners.js";
import { Column, Line } from "../Layout.js";
import { Detail } from "../Text.js";
import { Thumbnail } from "./Picture.js";
import { RefusedMark } from "./RefusedMark.js";

const FileMark = ({ id }) => <RefusedMark syncState={useFileSyncState(id)} />;

const Arriving = () => (
	<View role="progressbar" aria-label="Adding the photo" style={useStyles().arriving}>
		<ActivityIndicator aria-hidden color={useInk("muted").color} />
		<Detail center>Adding…</Detail>
	</View>
);

/** `pictures` are `{media, isArriving?, onRemove?}`. With `whole`, none is cropped. */
export const PhotoGrid = ({ pictures, whole }) => {
	const styles = useStyles();
	return pictures.length === 0 ? null : (
		<Line wrap spread style={styles.grid}>
			{pictures.map(({ media, isArriving, onRemove }, index) => (
				<Column
					key={media.id}
					gap="sm"
					style={pictures.length === 1 ? styles.only : styles.cell}
				>
					{isArriving ? (
						<Arriving />
					) : (
						<Thumbnail media={media} whole={whole} label={`photo ${index + 1}`} />
					)}
					<FileMark id={media.id} />
					{onRemove && (
						<Button
							iconOnly
							icon={isArriving ? "close" : "trash-outline"}
							tone={isArriving ? "grey" : "red"}
							label={isArriving ? "Stop adding the photo" : `Remove photo ${index + 1}`}
							onPress={onRemove}
						/>
					)}
				</Column>
			))}
		</Line>
	);
};

/** `photos` is from `usePhotos`. */
export const DraftPhotos = ({
	photos,
	takeLabel,
	withoutCamera = "You can go on without a photo.",
}) => (
	<>
		{photos.denied && <CameraBanner instead={withoutCamera} />}
		{photos.error && <Banner tone="red" title={photos.error} />}
		<PhotoGrid pictures={photos.pictures} />
		{takeLabel && !photos.isFull && (
			<Buttons wrap={false}>
				<Button
					tone="blue"
					icon="camera-outline"
					label={takeLabel}
					onPress={photos.take}
				/>
				<Button
					tone="grey"
					iconOnly
					icon="images-outline"
					label="Choose from gallery"
					onPress={photos.pick}
				/>
			</Buttons>
		)}
	</>
);

const useStyles = themedStyles(({ inset }) => ({
	grid: { alignItems: "flex-start" },
	only: { width: "100%" },
	cell: { width: "47%" },
	arriving: {
		alignItems: "center",
		justifyContent: "center",
		gap: SPACE.sm,
		aspectRatio: 4 / 3,
		borderRadius: RADIUS.control,
		backgroundColor: inset,
	},
}));
