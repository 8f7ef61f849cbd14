/** Makes the type check insist on a German text for every English one. */
export function bothLanguages<Texts>(texts: { en: Texts; de: NoInfer<Texts> }): {
  en: Texts;
  de: Texts;
} {
  return texts;
}
