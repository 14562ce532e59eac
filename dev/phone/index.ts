import "react-native-get-random-values";

import { startApp } from "@/app/startApp";
import { createAndroidPlatform } from "@/platform/android/androidPlatform";
import Constants from "expo-constants";

import { createFakeBilling } from "../fakes/fakeBilling";
import { NoOpAdBanner } from "../fakes/NoOpAdBanner";

const developmentHost =
  Constants.expoConfig?.hostUri?.split(":")[0] ?? "localhost";

startApp({
  ...createAndroidPlatform(),
  AdBanner: NoOpAdBanner,
  apiUrl: process.env.EXPO_PUBLIC_API_URL ?? `http://${developmentHost}:8000`,
  billing: createFakeBilling(),
});
