import { useNavigation } from "@react-navigation/native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SPACE } from "../../context/theme.js";
import { themedStyles } from "../../context/ThemeContext.js";
import { useIsCramped } from "../../hooks/useIsCramped.js";
import { useConnection } from "../../hooks/useOutbox.js";
import { useSession } from "../../hooks/useSession.js";
import { Button } from "../Button.js";
import { Icon } from "../Icon.js";
import { Column, Line } from "../Layout.js";
import { Text } from "../Text.js";

export const HomeHeader = () => {
	const navigation = useNavigation();
	const styles = useStyles();
	const { top } = useSafeAreaInsets();
	const { driver, vehicle } = useSession();
	const isCramped = useIsCramped();
	const { offline } = useConnection();
	return (
		<Line wrap spread style={[styles.header, { paddingTop: top + SPACE.md }]}>
			<Column gap="xs" style={styles.who}>
				<Text variant={isCramped ? "strong" : "title"} role="heading" numberOfLines={1}>
					{driver?.name}
				</Text>
				<Line gap="xs">
					<Icon
						name={offline ? "cloud-offline-outline" : "ellipse"}
						size={14}
						tone={offline ? "amber" : "green"}
					/>
					<Text variant="small" tone="muted">
						{offline ? "Offline" : "Online"}
					</Text>
				</Line>
			</Column>
			<Button
				tone="grey"
				iconOnly={isCramped}
				label={vehicle?.plate}
				aria-label={`${vehicle?.plate}, change vehicle`}
				icon="truck"
				onPress={() => navigation.navigate("ChangeVehicle")}
				style={styles.vehicle}
			/>
		</Line>
	);
};

const useStyles = themedStyles(({ card, line }) => ({
	header: {
		borderBottomWidth: 1,
		paddingHorizontal: SPACE.lg,
		paddingBottom: SPACE.md,
		backgroundColor: card,
		borderColor: line,
	},
	who: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
	vehicle: { maxWidth: "100%" },
}));
