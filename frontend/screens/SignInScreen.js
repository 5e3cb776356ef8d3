import { useRef, useState } from "react";
import { Image, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import logo from "../assets/logo.png";
import { Banner } from "../components/Banner.js";
import { Card } from "../components/Card.js";
import { SwitchRow } from "../components/ChoiceRows.js";
import { AS_CODE, AS_TYPED, Field } from "../components/Field.js";
import { Column } from "../components/Layout.js";
import { Screen } from "../components/Screen.js";
import { Text } from "../components/Text.js";
import { RADIUS, SPACE } from "../context/theme.js";
import { useForm } from "../hooks/useForm.js";
import { useCountsLeftBehind } from "../hooks/useOutbox.js";
import { useSession } from "../hooks/useSession.js";
import { useSettings } from "../hooks/useSettings.js";
import { signInForm } from "../utils/forms/signInForm.js";
import { describeExpiry } from "../utils/words/outboxWords.js";

const LEADS_ON = { returnKeyType: "next", submitBehavior: "submit" };

export const SignInScreen = () => {
	const { top } = useSafeAreaInsets();
	const { signIn, companyCode, expired, lastUsername = "" } = useSession();
	const expiry = describeExpiry(useCountsLeftBehind());
	const { staySignedIn } = useSettings();
	// Not a stored draft, since it holds the password.
	const [values, setValues] = useState({
		companyCode,
		username: lastUsername,
		password: "",
		staySignedIn,
	});
	const set = fields => setValues(before => ({ ...before, ...fields }));
	const form = useForm({ values, set, submit: save => save({ values }) }, signInForm);
	const username = useRef(null);
	const password = useRef(null);

	const submit = () => form.submit(signIn);

	return (
		<Screen action={form.action} next={{ label: "Sign in", onPress: submit }}>
			<Column gap="sm" style={[styles.brand, { paddingTop: top + SPACE.xxl }]}>
				<Image source={logo} aria-hidden style={styles.logo} />
				<Text variant="figure" role="heading" center>
					Fleet Driver
				</Text>
				<Text tone="muted" center>
					Your transports, with or without signal
				</Text>
			</Column>
			{expired && <Banner title={expiry.title} lines={[expiry.body]} />}
			<Card style={styles.form}>
				<Field
					label="Company code"
					{...AS_CODE}
					{...LEADS_ON}
					onSubmitEditing={() => username.current.focus()}
					{...form.field("companyCode")}
				/>
				<Field
					ref={username}
					label="Username"
					autoComplete="username"
					{...AS_TYPED}
					{...LEADS_ON}
					onSubmitEditing={() => password.current.focus()}
					{...form.field("username")}
				/>
				<Field
					ref={password}
					label="Password"
					autoComplete="current-password"
					secureTextEntry
					returnKeyType="go"
					onSubmitEditing={submit}
					{...AS_TYPED}
					{...form.field("password")}
				/>
			</Card>
			<SwitchRow title="Stay signed in" {...form.field("staySignedIn")} />
		</Screen>
	);
};

const styles = StyleSheet.create({
	brand: { alignItems: "center", paddingBottom: SPACE.sm },
	logo: { width: 80, height: 80, borderRadius: RADIUS.card },
	form: { gap: SPACE.lg, padding: SPACE.xl },
});
