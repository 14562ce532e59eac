import type { en } from "./en";

export const es: typeof en = {
  title: "Copias de seguridad",
  restoreTitle: "Restaurar una copia",
  gotIt: "Entendido",
  status: {
    lastBackup: "Última copia",
    never: "Aún no hay copias",
    neverDescription: "Tus atajos solo están en este teléfono",
    backUpNow: "Crear copia",
    welcome: "Recupera tus atajos",
    welcomeDescription: "Usa tu código de recuperación o un archivo de copia",
  },
  backUp: {
    section: "Crear una copia",
    cloud: "Guardar en la nube",
    cloudDescription: "Cifrada: solo tú puedes leerla",
    cloudUnavailable: "No disponible en esta versión de Longhand",
    file: "Guardar en un archivo",
    fileDescription: "Un zip que guardas tú",
    notEncrypted:
      "Este archivo no está cifrado. Quien lo consiga podrá leer tus atajos y archivos.",
    directory: "Guardar en una carpeta",
    shareSheet: "Compartir",
    done: {
      cloud: "Copia guardada en la nube",
      directory: "Copia guardada",
      shareSheet: "Archivo de copia creado",
    },
    missingTitle_one: "Copia creada sin 1 archivo",
    missingTitle_other: "Copia creada sin {{count}} archivos",
    missingMessage:
      "Todo lo demás está en la copia. Abre cada entrada cuyo archivo falte en este teléfono, vuelve a elegirlo y crea otra copia.",
  },
  restore: {
    section: "Restaurar",
    code: "Introducir un código",
    codeDescription: "Busca las copias de otro teléfono",
    file: "Restaurar desde un archivo",
    fileDescription: "Elige un zip de Longhand",
    action: "Restaurar",
    confirmTitle: "¿Restaurar esta copia?",
    triggers_one: "Atajo",
    triggers_other: "Atajos",
    files_one: "Archivo",
    files_other: "Archivos",
    variables_one: "Variable",
    variables_other: "Variables",
    notes_one: "Nota",
    notes_other: "Notas",
    confirmMessage:
      "Sustituye los atajos, notas, variables y ajustes de este teléfono. Quedará una instantánea en tu lista de copias al menos {{days}} días, por si quieres volver atrás.",
    missingFiles_one: "Faltaba 1 archivo cuando se creó esta copia.",
    missingFiles_other:
      "Faltaban {{count}} archivos cuando se creó esta copia.",
    done: "Copia restaurada",
    partial: "Restaurada. Reinicia Longhand y revisa tus ajustes.",
  },
  list: {
    section: "Tus copias",
    cloud: "Nube · {{size}}",
    snapshot: "Antes de restaurar · {{size}}",
    emptyTitle: "Aún no hay copias aquí",
    emptyMessage: "Aquí verás tus copias en la nube.",
    emptyRestoreMessage:
      "Introduce tu código de recuperación para ver tus copias en la nube.",
    failureMessage: "Ahora no se pueden mostrar tus copias en la nube.",
    deleteTitle: "¿Eliminar esta copia?",
    deleteMessage:
      "La copia del {{date}} se borrará para siempre. Tus atajos no cambian.",
    deleted: "Copia eliminada",
  },
  quota: {
    message:
      "Puedes guardar 10 copias, hasta 2 GB en total. ¿Eliminar la más antigua, del {{date}}, y volver a intentarlo?",
    confirm: "Eliminar la más antigua",
  },
  stages: {
    preparing: "Preparando tu copia",
    uploading: "Subiendo",
    downloading: "Descargando",
    verifying: "Comprobando la copia",
    snapshotting: "Guardando una instantánea",
    restoring: "Restaurando",
  },
  progress: {
    percent: "{{percent}} %",
    hint: "Mantén Longhand abierto",
  },
  code: {
    title: "Código de recuperación",
    rowDescription: "Lo necesitarás en un teléfono nuevo",
    intro: "Este código es la única llave de tus copias en la nube.",
    keepTitle: "Guárdalo fuera de este teléfono",
    keepDescription: "Anótalo o ponlo en tu gestor de contraseñas.",
    privateTitle: "No lo compartas",
    privateDescription: "Quien lo tenga podrá leer y eliminar tus copias.",
    lostTitle: "No se puede restablecer",
    lostDescription:
      "Nunca lo vemos. Si pierdes el código y este teléfono, perderás también tus copias.",
    firstTitle: "Guarda tu código de recuperación",
    firstMessage:
      "Lo necesitas para restaurar en un teléfono nuevo y no se puede restablecer. Guárdalo fuera de este teléfono: en papel o en tu gestor de contraseñas.",
    firstConfirm: "Ya lo guardé",
    enterMessage: "Longhand te lo mostró al crear tu primera copia en la nube.",
    find: "Buscar copias",
    invalid: "El código tiene 32 letras y números",
    noBackups: "No hay copias con este código. Revisa si hay algún error.",
    accepted: "Copias encontradas. Elige una para restaurarla.",
    searching: "Buscando copias…",
    switchTitle: "Guarda antes tu código actual",
    switchMessage_one:
      "Este teléfono tiene 1 copia en la nube con este código. Cuando cambies al código que has escrito, necesitarás este para acceder a ella.",
    switchMessage_other:
      "Este teléfono tiene {{count}} copias en la nube con este código. Cuando cambies al código que has escrito, necesitarás este para acceder a ellas.",
    switchConfirm: "Cambiar",
  },
  locked: {
    title: "Las copias vienen con Premium",
    message:
      "Pon a salvo todos tus atajos y archivos, en un archivo o cifrados en la nube.",
    seePremium: "Ver Premium",
    restorePurchases: "Restaurar compras",
    nothingToRestore:
      "Esta cuenta de la tienda no ha comprado Premium. Inicia sesión con la cuenta que lo compró.",
    storeUnavailableTitle: "No se puede acceder a la tienda",
    storeUnavailableMessage:
      "Longhand la necesita para confirmar tu compra de Premium. Revisa tu conexión. Tus copias siguen intactas.",
  },
  reminder: {
    title: "Toca hacer una copia",
    message: "Tus cambios llevan más de {{days}} días sin copia de seguridad.",
    action: "Crear copia",
    dismiss: "Ahora no",
  },
  failures: {
    unexpected: {
      title: "No ha funcionado",
      message:
        "No ha cambiado nada. Revisa el espacio libre e inténtalo de nuevo.",
    },
    premiumRequired: {
      title: "Necesitas Premium",
      message: "Consigue Premium o restaura tu compra para usar las copias.",
    },
    storageFull: {
      title: "No hay espacio en este teléfono",
      message: "No ha cambiado nada. Libera espacio e inténtalo de nuevo.",
    },
    offline: {
      title: "Sin conexión, inténtalo más tarde",
      message: "No ha cambiado nada en este teléfono.",
    },
    timeout: {
      title: "La conexión se ha detenido",
      message: "No hubo avance en 30 segundos. Prueba con una red mejor.",
    },
    invalidInstallToken: {
      title: "El servidor no reconoce este teléfono",
      message:
        "Actualiza Longhand e inténtalo de nuevo. Aún puedes guardar la copia en un archivo.",
    },
    invalidReceipt: {
      title: "No se pudo confirmar tu compra",
      message: "Restaura tu compra desde Ajustes e inténtalo de nuevo.",
    },
    notFound: {
      title: "Esta copia ya no existe",
      message: "Quizá se eliminó desde otro teléfono. Elige otra.",
    },
    tooLargeForCloud: {
      title: "Demasiado grande para la nube",
      message:
        "Una copia en la nube admite hasta 500 MB y 2000 archivos. Guárdala en un archivo.",
    },
    quotaExceeded: {
      title: "Tu espacio en la nube está lleno",
      message:
        "Las 10 copias o los 2 GB de tu compra están en uso con otro código de recuperación. Introdúcelo para eliminar alguna, o guarda la copia en un archivo.",
    },
    rateLimited: {
      title: "Demasiadas solicitudes",
      message: "Espera un minuto e inténtalo de nuevo.",
    },
    serverError: {
      title: "El servidor de copias tiene un problema",
      message: "No ha cambiado nada en este teléfono. Inténtalo más tarde.",
    },
    unreadable: {
      title: "No se pudo leer el archivo",
      message: "Guárdalo primero en este teléfono y vuelve a elegirlo.",
    },
    notABackup: {
      title: "No es una copia de Longhand",
      message: "Elige un zip cuyo nombre empiece por longhand-backup.",
    },
    newerFormat: {
      title: "Esta copia es de un Longhand más reciente",
      message: "Actualiza la app y vuelve a restaurarla.",
    },
    damaged: {
      title: "Esta copia está dañada",
      message: "No ha cambiado nada. Prueba con otra copia.",
    },
    wrongCode: {
      title: "Esta copia tiene otro código de recuperación",
      message: "Introduce el código con el que se creó e inténtalo de nuevo.",
    },
    dataTooLarge: {
      title: "Demasiado texto",
      message: "Una copia admite hasta 100 MB de texto. No ha cambiado nada.",
    },
  },
};
