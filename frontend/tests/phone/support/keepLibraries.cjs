const { default: Runtime } = require("jest-runtime");

const isLibrary = ([file]) => /[\\/]node_modules[\\/]/.test(file);

/**
 * A relaunch loads the app and the doubles anew, but not the libraries: loading those again
 * costs more than the rest of a test. So a double that a library imports must read
 * `world.run` when it is called.
 */
module.exports = class extends Runtime {
	resetModules() {
		const libraries = [...this._moduleRegistry].filter(isLibrary);
		super.resetModules();
		for (const [file, library] of libraries) this._moduleRegistry.set(file, library);
	}
};
