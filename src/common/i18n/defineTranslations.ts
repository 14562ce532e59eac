interface Translations<Messages> {
  en: Messages;
  es: NoInfer<Messages>;
}

/** Makes the compiler require the English keys, and no others, in Spanish. */
export function defineTranslations<Messages extends object>(
  translations: Translations<Messages>,
): Translations<Messages> {
  return translations;
}
