export const en = {
  title: "Backup and restore",
  restoreTitle: "Restore a backup",
  gotIt: "Got it",
  status: {
    lastBackup: "Last backup",
    never: "No backup yet",
    neverDescription: "Your triggers are only on this phone",
    backUpNow: "Back up now",
    welcome: "Bring your triggers back",
    welcomeDescription: "Use your recovery code or a backup file",
  },
  backUp: {
    section: "Back up",
    cloud: "Back up to the cloud",
    cloudDescription: "Encrypted, so only you can read it",
    cloudUnavailable: "Not available in this version of Longhand",
    file: "Back up to a file",
    fileDescription: "A zip that you keep yourself",
    notEncrypted:
      "This file is not encrypted. Anyone who gets it can read your triggers and files.",
    directory: "Save to a folder",
    shareSheet: "Share",
    done: {
      cloud: "Backed up to the cloud",
      directory: "Backup saved",
      shareSheet: "Backup file created",
    },
    missingTitle_one: "Backed up without 1 file",
    missingTitle_other: "Backed up without {{count}} files",
    missingMessage:
      "Everything else is in the backup. Open each entry whose file is missing from this phone, choose the file again, and make a new backup.",
  },
  restore: {
    section: "Restore",
    code: "Enter a recovery code",
    codeDescription: "Find backups from another phone",
    file: "Restore from a file",
    fileDescription: "Choose a Longhand backup zip",
    action: "Restore",
    confirmTitle: "Restore this backup?",
    triggers_one: "Trigger",
    triggers_other: "Triggers",
    files_one: "File",
    files_other: "Files",
    variables_one: "Variable",
    variables_other: "Variables",
    notes_one: "Note",
    notes_other: "Notes",
    confirmMessage:
      "It replaces the triggers, notes, variables and settings on this phone. A snapshot of them stays in your backup list for at least {{days}} days, so you can go back.",
    missingFiles_one: "1 file was missing when this backup was made.",
    missingFiles_other:
      "{{count}} files were missing when this backup was made.",
    done: "Backup restored",
    partial: "Restored. Restart Longhand and check your settings.",
  },
  list: {
    section: "Your backups",
    cloud: "Cloud · {{size}}",
    snapshot: "Before a restore · {{size}}",
    emptyTitle: "No backups here yet",
    emptyMessage: "Your cloud backups will be listed here.",
    emptyRestoreMessage: "Enter your recovery code to see your cloud backups.",
    failureMessage: "Your cloud backups can't be listed right now.",
    deleteTitle: "Delete this backup?",
    deleteMessage:
      "The backup of {{date}} will be gone for good. Your triggers stay as they are.",
    deleted: "Backup deleted",
  },
  quota: {
    message:
      "You can keep 10 backups, up to 2 GB in all. Delete the oldest one, of {{date}}, and back up again?",
    confirm: "Delete oldest",
  },
  stages: {
    preparing: "Preparing your backup",
    uploading: "Uploading",
    downloading: "Downloading",
    verifying: "Checking the backup",
    snapshotting: "Saving a snapshot",
    restoring: "Restoring",
  },
  progress: {
    percent: "{{percent}}%",
    hint: "Keep Longhand open",
  },
  code: {
    title: "Recovery code",
    rowDescription: "You need it on a new phone",
    intro: "This code is the only key to your cloud backups.",
    keepTitle: "Keep it off this phone",
    keepDescription: "Write it down, or put it in your password manager.",
    privateTitle: "Don't share it",
    privateDescription: "Whoever has it can read and delete your backups.",
    lostTitle: "It can't be reset",
    lostDescription:
      "We never see it. If you lose both the code and this phone, your backups are lost too.",
    firstTitle: "Save your recovery code",
    firstMessage:
      "You need it to restore on a new phone, and it can't be reset. Keep it off this phone: on paper, or in your password manager.",
    firstConfirm: "I've saved it",
    enterMessage: "Longhand showed it when you made your first cloud backup.",
    find: "Find backups",
    invalid: "A recovery code has 32 letters and digits",
    noBackups: "No backups match this code. Check it for typos.",
    accepted: "Backups found. Choose one to restore.",
    searching: "Looking for backups…",
    switchTitle: "Save your current code first",
    switchMessage_one:
      "This phone has 1 cloud backup under this code. After you switch to the code you entered, you need this one to reach it.",
    switchMessage_other:
      "This phone has {{count}} cloud backups under this code. After you switch to the code you entered, you need this one to reach them.",
    switchConfirm: "Switch",
  },
  locked: {
    title: "Backups come with Premium",
    message:
      "Keep every trigger and file safe, in a file or encrypted in the cloud.",
    seePremium: "See Premium",
    restorePurchases: "Restore purchases",
    nothingToRestore:
      "This store account has no Premium purchase. Sign in with the account that bought it.",
    storeUnavailableTitle: "The store can't be reached",
    storeUnavailableMessage:
      "Longhand needs it to confirm your Premium purchase. Check your connection. Your backups stay as they are.",
  },
  reminder: {
    title: "Time for a backup",
    message:
      "You have changes that are over {{days}} days old and not backed up.",
    action: "Back up",
    dismiss: "Not now",
  },
  failures: {
    unexpected: {
      title: "That didn't work",
      message: "Nothing was changed. Check your free storage and try again.",
    },
    premiumRequired: {
      title: "Premium is needed",
      message: "Get Premium, or restore your purchase, to use backups.",
    },
    storageFull: {
      title: "Not enough space on this phone",
      message: "Nothing was changed. Free some storage and try again.",
    },
    offline: {
      title: "No connection, try later",
      message: "Nothing on this phone was changed.",
    },
    timeout: {
      title: "The connection stalled",
      message: "Nothing moved for 30 seconds. Try again on a better network.",
    },
    invalidInstallToken: {
      title: "The server didn't recognize this phone",
      message:
        "Update Longhand and try again. You can still back up to a file.",
    },
    invalidReceipt: {
      title: "Your purchase couldn't be confirmed",
      message: "Restore your purchase from Settings, then try again.",
    },
    notFound: {
      title: "This backup no longer exists",
      message: "It may have been deleted from another phone. Choose another.",
    },
    tooLargeForCloud: {
      title: "Too large for the cloud",
      message:
        "A cloud backup holds up to 500 MB and 2,000 files. Back up to a file instead.",
    },
    quotaExceeded: {
      title: "Your cloud storage is full",
      message:
        "Your purchase's 10 backups or 2 GB are used under another recovery code. Enter that code to delete some, or back up to a file.",
    },
    rateLimited: {
      title: "Too many requests",
      message: "Wait a minute and try again.",
    },
    serverError: {
      title: "The backup server has a problem",
      message: "Nothing on this phone was changed. Try again later.",
    },
    unreadable: {
      title: "File could not be read",
      message: "Save it to this phone first, then choose it again.",
    },
    notABackup: {
      title: "This is not a Longhand backup",
      message: "Choose a zip whose name starts with longhand-backup.",
    },
    newerFormat: {
      title: "This backup is from a newer Longhand",
      message: "Update the app, then restore it again.",
    },
    damaged: {
      title: "This backup is damaged",
      message: "Nothing was changed. Try another backup.",
    },
    wrongCode: {
      title: "This backup has another recovery code",
      message: "Enter the code that it was made with, then try again.",
    },
    dataTooLarge: {
      title: "Too much text",
      message: "A backup holds up to 100 MB of text. Nothing was changed.",
    },
  },
};
