import "react-native-get-random-values";

import { startApp } from "@/app/startApp";
import { createAndroidPlatform } from "@/platform/android/androidPlatform";

startApp(createAndroidPlatform());
