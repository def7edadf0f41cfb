import { speak, stop } from 'expo-speech';

/** Interrupts any earlier text. On iOS, a separate audio session lowers music while it speaks. */
export function speakText(text: string): void {
  void stop().then(() => speak(text, { language: 'en-IN', useApplicationAudioSession: false }));
}

export { stop as stopSpeaking };
