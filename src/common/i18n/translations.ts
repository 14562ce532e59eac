import { defineTranslations } from "./defineTranslations";

export const commonTranslations = defineTranslations({
  en: {
    appName: "Longhand",
    back: "Back",
    cancel: "Cancel",
    close: "Close",
    copy: "Copy",
    copied: "Copied",
    delete: "Delete",
    done: "Done",
    save: "Save",
    undo: "Undo",
    retry: "Try again",
    loading: "Loading",
    clearSearch: "Clear search",
    actionFailed: "That didn't work. Check your free storage and try again.",
    discard: {
      title: "Discard changes?",
      message: "What you changed here has not been saved.",
      confirm: "Discard",
      cancel: "Keep editing",
    },
    sampleExpansion: "Best regards,\nAna Ruiz",
    tabs: {
      Triggers: "Triggers",
      QuickNotes: "QuickNote",
      Settings: "Settings",
    },
    startupFailure: {
      title: "Your library could not be opened",
      message:
        "Nothing was deleted. Free some storage or update Longhand, then try again.",
    },
    renderFailure: {
      title: "Something went wrong",
      message: "Your saved triggers are safe.",
    },
  },
  es: {
    appName: "Longhand",
    back: "Atrás",
    cancel: "Cancelar",
    close: "Cerrar",
    copy: "Copiar",
    copied: "Copiado",
    delete: "Eliminar",
    done: "Listo",
    save: "Guardar",
    undo: "Deshacer",
    retry: "Reintentar",
    loading: "Cargando",
    clearSearch: "Borrar búsqueda",
    actionFailed:
      "No ha funcionado. Revisa el espacio libre e inténtalo de nuevo.",
    discard: {
      title: "¿Descartar los cambios?",
      message: "Lo que has cambiado aquí no se ha guardado.",
      confirm: "Descartar",
      cancel: "Seguir editando",
    },
    sampleExpansion: "Un saludo,\nAna Ruiz",
    tabs: { Triggers: "Atajos", QuickNotes: "QuickNote", Settings: "Ajustes" },
    startupFailure: {
      title: "No se pudo abrir tu biblioteca",
      message:
        "No se ha borrado nada. Libera espacio o actualiza Longhand e inténtalo de nuevo.",
    },
    renderFailure: {
      title: "Algo ha salido mal",
      message: "Tus atajos guardados están a salvo.",
    },
  },
});
