import { defineTranslations } from "@/common/i18n/defineTranslations";

export const premiumTranslations = defineTranslations({
  en: {
    badge: "Premium",
    titleStart: "Longhand ",
    reasons: {
      none: "Everything Longhand can do, with no limits.",
      triggerLimit: "You have used your {{triggerLimit}} free triggers.",
      entryLimit: "A free trigger holds up to {{entryLimit}} entries.",
      templates: "Fill-in templates are part of Premium.",
      temporary: "Temporary triggers and entries are part of Premium.",
      backup: "Backup and restore are part of Premium.",
      import:
        "This import needs more than the free plan's {{triggerLimit}} triggers of {{entryLimit}} entries.",
    },
    benefits: {
      unlimited: {
        title: "Unlimited triggers and entries",
        description: "Keep your whole library here",
      },
      templates: {
        title: "Fill-in templates",
        description: "Asks for the name, then writes the rest",
      },
      temporary: {
        title: "Temporary entries",
        description: "Gone after the uses you set",
      },
      backup: {
        title: "Backup and restore",
        description: "To a file, or encrypted in the cloud",
      },
      noAds: { title: "No ads", description: "Just your triggers" },
    },
    buy: "Buy · {{price}}",
    oneTime: "One payment, no subscription",
    loadingPrice: "Getting the price",
    restore: "Restore purchases",
    unlocked: "Premium is unlocked. Thank you!",
    owned: "Premium is yours. Thank you!",
    outcomes: {
      pending:
        "Your payment is pending. Premium unlocks by itself once it goes through.",
      canceled: "Purchase canceled. You were not charged.",
      refused:
        "The store declined the payment. Check your payment method and try again.",
      nothingToRestore:
        "No purchase found. Check that you are signed in to the store account that bought Premium.",
      storeUnavailable:
        "The store is unavailable. Check your connection, or try again later.",
    },
    ads: {
      question: "Personalize ads? Your triggers are never used for ads.",
      allow: "Allow",
      decline: "No thanks",
      settingTitle: "Personalized ads",
      settingDescription: "Your triggers are never used for ads",
    },
  },
  es: {
    badge: "Premium",
    titleStart: "Longhand ",
    reasons: {
      none: "Todo lo que Longhand puede hacer, sin límites.",
      triggerLimit: "Ya has usado tus {{triggerLimit}} atajos gratuitos.",
      entryLimit: "Un atajo gratuito admite hasta {{entryLimit}} entradas.",
      templates: "Las plantillas para rellenar son parte de Premium.",
      temporary: "Los atajos y las entradas temporales son parte de Premium.",
      backup: "Las copias de seguridad son parte de Premium.",
      import:
        "Esta importación supera los {{triggerLimit}} atajos de {{entryLimit}} entradas del plan gratuito.",
    },
    benefits: {
      unlimited: {
        title: "Atajos y entradas sin límite",
        description: "Guarda aquí toda tu biblioteca",
      },
      templates: {
        title: "Plantillas para rellenar",
        description: "Piden el nombre y escriben el resto",
      },
      temporary: {
        title: "Entradas temporales",
        description: "Desaparecen tras los usos que elijas",
      },
      backup: {
        title: "Copias de seguridad",
        description: "En un archivo, o cifradas en la nube",
      },
      noAds: { title: "Sin anuncios", description: "Solo tus atajos" },
    },
    buy: "Comprar · {{price}}",
    oneTime: "Un solo pago, sin suscripción",
    loadingPrice: "Consultando el precio",
    restore: "Restaurar compras",
    unlocked: "Premium activado. ¡Gracias!",
    owned: "Ya tienes Premium. ¡Gracias!",
    outcomes: {
      pending:
        "Tu pago está pendiente. Premium se activará solo cuando se complete.",
      canceled: "Compra cancelada. No se te ha cobrado nada.",
      refused:
        "La tienda ha rechazado el pago. Revisa tu método de pago e inténtalo de nuevo.",
      nothingToRestore:
        "No hay ninguna compra. Comprueba que usas la cuenta de la tienda con la que compraste Premium.",
      storeUnavailable:
        "La tienda no está disponible. Revisa tu conexión o inténtalo más tarde.",
    },
    ads: {
      question:
        "¿Personalizar los anuncios? Tus atajos nunca se usan para ello.",
      allow: "Permitir",
      decline: "No, gracias",
      settingTitle: "Anuncios personalizados",
      settingDescription: "Tus atajos nunca se usan para anuncios",
    },
  },
});
