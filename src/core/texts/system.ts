/** Texts that the operating system shows: the app's name and its permission prompts. */
export const systemTexts = {
  en: {
    name: 'Time Windows',
    camera:
      'The camera shows today’s street behind the old photograph. Nothing is recorded or sent.',
    location:
      'Your position shows how far each time window is and when you arrive. It stays on this device.',
    motion: 'The compass tells you which way to turn to match the old photograph.',
  },
  de: {
    name: 'Zeitfenster',
    camera:
      'Die Kamera zeigt die heutige Straße hinter dem alten Foto. Nichts wird aufgenommen oder gesendet.',
    location:
      'Dein Standort zeigt, wie weit die Zeitfenster entfernt sind und wann du ankommst. Er bleibt auf diesem Gerät.',
    motion: 'Der Kompass sagt dir, wohin du dich für das alte Foto drehen musst.',
  },
};
