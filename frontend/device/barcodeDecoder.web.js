import { prepareZXingModule } from "barcode-detector";
import { Asset } from "expo-asset";
import decoder from "zxing-wasm/reader/zxing_reader.wasm";

// Left alone, it would fetch the decoder from a CDN.
prepareZXingModule({ overrides: { locateFile: () => Asset.fromModule(decoder).uri } });
