import type { Spot } from '../domain/spot';

type PickPurpose = 'destination' | 'origin' | 'home' | 'work' | 'add' | 'move';

export type PickRequest = {
  purpose: PickPurpose;
  onPick(spot: Spot): void;
  /** Adds a "Current location" row. */
  onPickCurrentLocation?(): void;
};

export function isTripEnd(purpose: PickPurpose): boolean {
  return purpose === 'destination' || purpose === 'origin';
}
