import { defineTranslations } from "@/common/i18n/defineTranslations";

export const permissionsTranslations = defineTranslations({
  en: {
    title: "Permissions",
    banner: {
      off: "Expansion is off, tap to enable",
      stopped: "Expansion has stopped, tap to fix",
      paused: "Expansion is paused, tap to resume",
    },
    status: {
      on: {
        title: "Expansion is on",
        description: "Type a keyword in any app",
      },
      off: {
        title: "Expansion is off",
        description: "It needs accessibility access",
        action: "Turn on",
      },
      stopped: {
        title: "Expansion has stopped",
        description: "Its switch is on, but Android isn't running it",
        action: "Restart",
      },
      paused: {
        title: "Expansion is paused",
        description: "Nothing expands in other apps",
        action: "Resume",
      },
    },
    sections: { access: "Access", help: "Help" },
    permissionStatus: { on: "On", off: "Off", stopped: "Stopped" },
    accessibility: {
      title: "Accessibility service",
      description: "Required. Finds and replaces your keywords",
    },
    overlay: {
      title: "Display over other apps",
      description: "Shows suggestions and lets you pick an entry",
    },
    notifications: {
      title: "Notifications",
      description: "Offers your text when an app blocks expansion",
    },
    disclosure: {
      title: "Accessibility access",
      purpose:
        "Longhand uses Android's accessibility service to expand your triggers in other apps, and for nothing else.",
      reads: {
        title: "It reads the field you type in",
        description:
          "It looks for your keywords and replaces them with what you saved, also while Longhand is closed.",
      },
      local: {
        title: "Typing stays on this phone",
        description: "What you type is never saved, sent or shared.",
      },
      ignores: {
        title: "Passwords are never read",
        description: "Nor is anything in the apps you exclude in Settings.",
      },
      instruction: {
        off: "If you agree, Android's settings open. Choose “Longhand text expansion” under Downloaded or Installed apps, and turn it on.",
        stopped:
          "If you agree, Android's settings open. Choose “Longhand text expansion”, turn it off, then turn it on again.",
        on: "The service is already on. In Android's settings, you can turn off “Longhand text expansion” at any time.",
      },
      agree: "Agree",
      decline: "Decline",
    },
    help: {
      restricted: {
        question: "Is the switch grayed out?",
        title: "Allow restricted settings",
        cause:
          "Android 13 and later lock this switch for apps that were installed from a file.",
        instruction1:
          "Tap the grayed-out switch once, and close the message that appears.",
        instruction2:
          "Open Longhand's app info, tap ⋮ at the top and choose “Allow restricted settings”.",
        instruction3: "Come back here and turn the service on.",
        action: "Open app info",
      },
      battery: {
        question: "Does expansion keep stopping?",
        title: "Keep Longhand running",
        cause:
          "Some phones close apps in the background to save battery, and expansion stops with them.",
        instruction1:
          "In the battery settings, show all apps and set Longhand to “Unrestricted” or “Don't optimize”.",
        instruction2:
          "On Samsung, add Longhand to “Never sleeping apps”. On Xiaomi, Huawei, Oppo and Vivo, allow it to start automatically.",
        instruction3: "Turn the accessibility service off and on again.",
        action: "Open battery settings",
      },
    },
  },
  es: {
    title: "Permisos",
    banner: {
      off: "Expansión desactivada, toca para activarla",
      stopped: "La expansión se detuvo, toca para arreglarlo",
      paused: "Expansión en pausa, toca para reanudarla",
    },
    status: {
      on: {
        title: "Expansión activada",
        description: "Escribe una palabra clave en cualquier app",
      },
      off: {
        title: "Expansión desactivada",
        description: "Necesita el acceso de accesibilidad",
        action: "Activar",
      },
      stopped: {
        title: "La expansión se detuvo",
        description: "Está activada, pero Android no la ejecuta",
        action: "Reiniciar",
      },
      paused: {
        title: "Expansión en pausa",
        description: "No se expande nada en otras apps",
        action: "Reanudar",
      },
    },
    sections: { access: "Acceso", help: "Ayuda" },
    permissionStatus: { on: "Sí", off: "No", stopped: "Detenido" },
    accessibility: {
      title: "Servicio de accesibilidad",
      description: "Necesario. Detecta y sustituye tus palabras clave",
    },
    overlay: {
      title: "Mostrar sobre otras apps",
      description: "Muestra sugerencias y te deja elegir una entrada",
    },
    notifications: {
      title: "Notificaciones",
      description: "Te ofrecen tu texto si una app bloquea la expansión",
    },
    disclosure: {
      title: "Acceso de accesibilidad",
      purpose:
        "Longhand usa el servicio de accesibilidad de Android para expandir tus atajos en otras apps, y para nada más.",
      reads: {
        title: "Lee el campo en el que escribes",
        description:
          "Busca tus palabras clave y las sustituye por lo que guardaste, también con Longhand cerrado.",
      },
      local: {
        title: "Todo se queda en tu teléfono",
        description:
          "Lo que escribes nunca se guarda, se envía ni se comparte.",
      },
      ignores: {
        title: "Nunca lee contraseñas",
        description: "Tampoco lee las apps que excluyas en Ajustes.",
      },
      instruction: {
        off: "Si aceptas, se abren los ajustes de Android. Elige «Expansión de texto de Longhand» en Aplicaciones descargadas o instaladas, y actívalo.",
        stopped:
          "Si aceptas, se abren los ajustes de Android. Elige «Expansión de texto de Longhand», desactívalo y vuelve a activarlo.",
        on: "El servicio ya está activado. En los ajustes de Android puedes desactivar «Expansión de texto de Longhand» cuando quieras.",
      },
      agree: "Aceptar",
      decline: "Rechazar",
    },
    help: {
      restricted: {
        question: "¿El interruptor está en gris?",
        title: "Permitir ajustes restringidos",
        cause:
          "Desde Android 13, este interruptor se bloquea en las apps instaladas desde un archivo.",
        instruction1:
          "Toca una vez el interruptor en gris y cierra el mensaje que aparece.",
        instruction2:
          "Abre la información de Longhand, toca ⋮ arriba y elige «Permitir ajustes restringidos».",
        instruction3: "Vuelve aquí y activa el servicio.",
        action: "Abrir información de la app",
      },
      battery: {
        question: "¿La expansión se detiene sola?",
        title: "Mantener Longhand activo",
        cause:
          "Algunos teléfonos cierran las apps en segundo plano para ahorrar batería, y la expansión se detiene con ellas.",
        instruction1:
          "En los ajustes de batería, muestra todas las apps y elige «Sin restricciones» o «No optimizar» para Longhand.",
        instruction2:
          "En Samsung, añade Longhand a las apps que nunca se suspenden. En Xiaomi, Huawei, Oppo y Vivo, permite su inicio automático.",
        instruction3:
          "Desactiva y vuelve a activar el servicio de accesibilidad.",
        action: "Abrir ajustes de batería",
      },
    },
  },
});
