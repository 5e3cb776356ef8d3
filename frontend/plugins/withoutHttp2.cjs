const { withMainApplication } = require("expo/config-plugins");
const addLines = require("./addLines.cjs");

const PROVIDER = "com.facebook.react.modules.network.OkHttpClientProvider";
const ONE_REQUEST_A_CONNECTION = `    ${PROVIDER}.setOkHttpClientFactory {
      ${PROVIDER}.createClientBuilder()
        .protocols(listOf(okhttp3.Protocol.HTTP_1_1)).build()
    }`;

// Over HTTP/2, giving up a request ends only its stream, and the retry takes the same dead
// connection. A ping would be no cure: behind a photo on a slow link, it ends live ones too.
module.exports = config =>
	withMainApplication(config, mod =>
		addLines(mod, "no-http2", /loadReactNative\(this\)/, ONE_REQUEST_A_CONNECTION),
	);
