import { defineTranslations } from "@/common/i18n/defineTranslations";

export const lockTranslations = defineTranslations({
  en: {
    keypad: {
      biometrics: "Unlock with fingerprint or face",
      delete: "Delete last digit",
      digitCount_one: "{{count}} digit entered",
      digitCount_other: "{{count}} digits entered",
    },
    verification: {
      title: "Enter your PIN",
      currentPinTitle: "Enter your current PIN",
      wrongPin_one: "Wrong PIN. {{count}} try left.",
      wrongPin_other: "Wrong PIN. {{count}} tries left.",
      lockout_one: "Too many wrong PINs.\nTry again in {{count}} second.",
      lockout_other: "Too many wrong PINs.\nTry again in {{count}} seconds.",
      storageFailed:
        "Your PIN could not be checked. Free some storage and try again.",
      pinUnreadable:
        "This phone can no longer read your PIN. Tap “Forgot your PIN?” for help.",
    },
    biometrics: {
      unlockTitle: "Unlock Longhand",
      enableTitle: "Confirm that it's you",
      usePin: "Use PIN",
    },
    forgottenPin: {
      title: "Forgot your PIN?",
      message:
        "There is no way around the PIN, so the only way back in is to start again.",
      clear: {
        title: "Clear Longhand's data",
        description:
          "In App info, tap Storage, then Clear storage. This deletes every trigger and note on this phone.",
      },
      restore: {
        title: "Restore a backup",
        description:
          "Open Longhand and restore from your backup file, or from the cloud with your recovery code.",
      },
      open: "Open App info",
    },
    setup: {
      title: "Choose {{min}} to {{max}} digits",
      confirmTitle: "Enter it again",
      warning:
        "A forgotten PIN can't be reset. You would have to clear Longhand's data.",
      mismatch: "The PINs didn't match. Start again.",
      continue: "Continue",
    },
    settings: {
      title: "App lock",
      on: "Lock is on",
      off: "Lock is off",
      modes: {
        none: "Keep your library private",
        pin: "Longhand opens with your PIN",
        biometric: "Longhand opens with your fingerprint, face or PIN",
      },
      setPin: "Set a PIN",
      changePin: "Change PIN",
      removeLock: "Remove lock",
      pinSaved: "PIN saved",
      biometrics: "Fingerprint or face",
      biometricsFallback: "Your PIN always works too",
      biometricsUnavailable: "Add one in your phone's settings first",
      effectsTitle: "With the lock on",
      effects: {
        timeout: {
          title: "Locks after a minute",
          description:
            "When you have been away that long, and each time Longhand starts",
        },
        expansion: {
          title: "Triggers keep working",
          description:
            "Suggestions and notifications show keywords and labels, never content",
        },
        screenshots: {
          title: "Hidden from view",
          description: "Longhand stays out of screenshots and Recents",
        },
      },
    },
  },
  es: {
    keypad: {
      biometrics: "Desbloquear con la huella o la cara",
      delete: "Borrar el último dígito",
      digitCount_one: "{{count}} dígito introducido",
      digitCount_other: "{{count}} dígitos introducidos",
    },
    verification: {
      title: "Introduce tu PIN",
      currentPinTitle: "Introduce tu PIN actual",
      wrongPin_one: "PIN incorrecto. Te queda {{count}} intento.",
      wrongPin_other: "PIN incorrecto. Te quedan {{count}} intentos.",
      lockout_one:
        "Demasiados intentos fallidos.\nVuelve a probar en {{count}} segundo.",
      lockout_other:
        "Demasiados intentos fallidos.\nVuelve a probar en {{count}} segundos.",
      storageFailed:
        "No se pudo comprobar tu PIN. Libera espacio e inténtalo de nuevo.",
      pinUnreadable:
        "Este teléfono ya no puede leer tu PIN. Toca «¿Olvidaste tu PIN?» para obtener ayuda.",
    },
    biometrics: {
      unlockTitle: "Desbloquear Longhand",
      enableTitle: "Confirma que eres tú",
      usePin: "Usar el PIN",
    },
    forgottenPin: {
      title: "¿Olvidaste tu PIN?",
      message:
        "No hay forma de saltarse el PIN: para volver a entrar hay que empezar de nuevo.",
      clear: {
        title: "Borra los datos de Longhand",
        description:
          "En la información de la app, toca Almacenamiento y Borrar datos. Se eliminan todos los atajos y notas de este teléfono.",
      },
      restore: {
        title: "Restaura una copia de seguridad",
        description:
          "Abre Longhand y restaura desde tu archivo, o desde la nube con tu código de recuperación.",
      },
      open: "Info. de la app",
    },
    setup: {
      title: "Elige de {{min}} a {{max}} dígitos",
      confirmTitle: "Vuelve a introducirlo",
      warning:
        "Un PIN olvidado no se puede restablecer. Tendrías que borrar los datos de Longhand.",
      mismatch: "Los PIN no coinciden. Empieza de nuevo.",
      continue: "Continuar",
    },
    settings: {
      title: "Bloqueo de la app",
      on: "Bloqueo activado",
      off: "Sin bloqueo",
      modes: {
        none: "Protege tu biblioteca",
        pin: "Longhand se abre con tu PIN",
        biometric: "Longhand se abre con tu huella, tu cara o tu PIN",
      },
      setPin: "Crear PIN",
      changePin: "Cambiar el PIN",
      removeLock: "Quitar el bloqueo",
      pinSaved: "PIN guardado",
      biometrics: "Huella o cara",
      biometricsFallback: "Tu PIN siempre funciona",
      biometricsUnavailable: "Añádela antes en los ajustes del teléfono",
      effectsTitle: "Con el bloqueo activado",
      effects: {
        timeout: {
          title: "Se bloquea tras un minuto",
          description:
            "Cuando pasas ese tiempo fuera, y cada vez que se inicia Longhand",
        },
        expansion: {
          title: "Los atajos siguen funcionando",
          description:
            "Las sugerencias y notificaciones muestran palabras clave y etiquetas, nunca el contenido",
        },
        screenshots: {
          title: "A salvo de miradas",
          description: "Longhand no aparece en capturas ni en Recientes",
        },
      },
    },
  },
});
