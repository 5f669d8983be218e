export type HapticEvent = 'snap' | 'connection' | 'refusal';

export interface HapticsService {
  playHaptic(event: HapticEvent): void;
}
