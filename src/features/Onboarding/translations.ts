import { defineTranslations } from "@/common/i18n/defineTranslations";

export const onboardingTranslations = defineTranslations({
  en: {
    skip: "Skip",
    notNow: "Not now",
    continue: "Continue",
    progress: "Step {{stepNumber}} of {{stepCount}}",
    welcome: {
      headline: "Type a little.",
      emphasis: "Say it all.",
      apps: {
        title: "Works in your other apps",
        description: "Keep the keyboard you already use",
      },
      content: {
        title: "Text, links and files",
        description: "One trigger can hold several",
      },
      privacy: {
        title: "Typing stays on this phone",
        description: "Password fields are never read",
      },
      start: "Get started",
      restore: "Restore a backup",
    },
    accessibility: {
      headline: "One switch,",
      emphasis: "every app.",
      description:
        "Longhand needs Android's accessibility service to notice your keywords and replace them. Without it, nothing expands in other apps.",
      pageTitle: "Accessibility",
      switchLabel: "Longhand text expansion",
      action: "Turn on expansion",
      done: "Expansion is on. Your triggers will work in your other apps.",
    },
    overlay: {
      headline: "Suggestions",
      emphasis: "as you type.",
      description:
        "Let Longhand display over other apps to see matching triggers above the keyboard, and to pick between entries.",
      pageTitle: "Display over other apps",
      switchLabel: "Longhand",
      action: "Allow suggestions",
      done: "Suggestions are on. They appear as soon as you type the prefix.",
    },
    notifications: {
      headline: "If an app says no,",
      emphasis: "you'll know.",
      description:
        "A few apps block expansion. Longhand then offers your text in a notification, ready to copy.",
      pageTitle: "Notifications",
      switchLabel: "All Longhand notifications",
      action: "Allow notifications",
      done: "Notifications are on. You only get one when a trigger needs you.",
    },
    demo: {
      headline: "Now try it",
      emphasis: "yourself.",
      fieldLabel: "Type here",
      insert: "Type {{keyword}} for me",
      waiting:
        "Type {{keyword}} below. It's only an example, and won't use one of your triggers.",
      expanded:
        "That's it! Didn't mean to? Press Backspace within 5 seconds to get {{keyword}} back.",
      undone: "Undone. It works the same way in your other apps.",
      create: "Create my first trigger",
    },
  },
  es: {
    skip: "Omitir",
    notNow: "Ahora no",
    continue: "Continuar",
    progress: "Paso {{stepNumber}} de {{stepCount}}",
    welcome: {
      headline: "Escribe poco.",
      emphasis: "Dilo todo.",
      apps: {
        title: "Funciona en tus otras apps",
        description: "Con el teclado que ya usas",
      },
      content: {
        title: "Texto, enlaces y archivos",
        description: "Un atajo puede guardar varios",
      },
      privacy: {
        title: "Lo que escribes se queda aquí",
        description: "Nunca lee los campos de contraseña",
      },
      start: "Empezar",
      restore: "Restaurar una copia",
    },
    accessibility: {
      headline: "Un interruptor,",
      emphasis: "todas tus apps.",
      description:
        "Longhand necesita el servicio de accesibilidad de Android para detectar tus palabras clave y sustituirlas en otras apps.",
      pageTitle: "Accesibilidad",
      switchLabel: "Expansión de texto de Longhand",
      action: "Activar la expansión",
      done: "Expansión activada. Tus atajos funcionarán en tus otras apps.",
    },
    overlay: {
      headline: "Sugerencias",
      emphasis: "al escribir.",
      description:
        "Deja que Longhand se muestre sobre otras apps para ver tus atajos encima del teclado y elegir entre varias entradas.",
      pageTitle: "Mostrar sobre otras apps",
      switchLabel: "Longhand",
      action: "Permitir sugerencias",
      done: "Sugerencias activadas. Aparecen en cuanto escribes el prefijo.",
    },
    notifications: {
      headline: "Si algo falla,",
      emphasis: "lo sabrás.",
      description:
        "Algunas apps bloquean la expansión. Entonces Longhand te ofrece tu texto en una notificación, listo para copiar.",
      pageTitle: "Notificaciones",
      switchLabel: "Notificaciones de Longhand",
      action: "Permitir notificaciones",
      done: "Notificaciones activadas. Solo llegan cuando un atajo te necesita.",
    },
    demo: {
      headline: "Ahora",
      emphasis: "pruébalo tú.",
      fieldLabel: "Escribe aquí",
      insert: "Escribir {{keyword}} por mí",
      waiting:
        "Escribe {{keyword}} abajo. Es solo un ejemplo y no gasta ninguno de tus atajos.",
      expanded:
        "¡Eso es! ¿Fue sin querer? Pulsa Retroceso antes de 5 segundos para recuperar {{keyword}}.",
      undone: "Deshecho. En tus otras apps funciona igual.",
      create: "Crear mi primer atajo",
    },
  },
});
