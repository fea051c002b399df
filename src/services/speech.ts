import { speak, stop } from 'expo-speech';

import type { Language } from '@domain/looks';

const RATE_FOR_CHILDREN = 0.9;

/** Replaces whatever is being said, so that eager taps do not queue up. A device with no voice stays silent. */
export const say = (text: string, language: Language) =>
  void stop().then(
    // An iPhone's silent switch mutes the app's audio session, and a child who cannot read needs the voice.
    () => speak(text, { language, rate: RATE_FOR_CHILDREN, useApplicationAudioSession: false }),
    () => undefined,
  );
