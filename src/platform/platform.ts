import type { AdBanner } from "./adBanner";
import type { AppLifecycle } from "./appLifecycle";
import type { Archiver } from "./archiver";
import type { BackButton } from "./backButton";
import type { Billing } from "./billing";
import type { Biometrics } from "./biometrics";
import type { Clipboard } from "./clipboard";
import type { Clock } from "./clock";
import type { CrashReporter } from "./crashReporter";
import type { Cryptography } from "./cryptography";
import type { DeviceLocale } from "./deviceLocale";
import type { FileExporter } from "./fileExporter";
import type { FilePicker } from "./filePicker";
import type { FileSystem } from "./fileSystem";
import type { FileTransfer } from "./fileTransfer";
import type { Haptics } from "./haptics";
import type { KeepScreenOn } from "./keepScreenOn";
import type { KeyValueStorage } from "./keyValueStorage";
import type { Links } from "./links";
import type { NetworkState } from "./networkState";
import type { ShareReceiver } from "./shareReceiver";
import type { SqlConnection } from "./sqlConnection";
import type { SystemAccess } from "./systemAccess";
import type { TextExpander } from "./textExpander";
import type { Thumbnails } from "./thumbnails";

/** Everything that the app needs from the device. An entry point provides it. */
export interface Platform {
  AdBanner: AdBanner;
  /** The backup server's base URL; null when the build has none. */
  apiUrl: string | null;
  appLifecycle: AppLifecycle;
  appVersion: string;
  archiver: Archiver;
  backButton: BackButton;
  billing: Billing;
  biometrics: Biometrics;
  clipboard: Clipboard;
  clock: Clock;
  crashReporter: CrashReporter;
  cryptography: Cryptography;
  fileExporter: FileExporter;
  filePicker: FilePicker;
  fileSystem: FileSystem;
  fileTransfer: FileTransfer;
  getDeviceLocale: () => DeviceLocale;
  haptics: Haptics;
  isSystemDark: () => boolean;
  keepScreenOn: KeepScreenOn;
  keyValueStorage: KeyValueStorage;
  links: Links;
  networkState: NetworkState;
  openSqlConnection: () => Promise<SqlConnection>;
  secureStorage: KeyValueStorage;
  shareReceiver: ShareReceiver;
  systemAccess: SystemAccess;
  textExpander: TextExpander;
  thumbnails: Thumbnails;
}
