import { Platform } from "react-native";

// Each entry is required only on its own platform: the Android adapters throw
// when a browser evaluates them, and a phone must register its root at once.
if (Platform.OS === "web") require("./browser/index");
else require("./phone/index");
