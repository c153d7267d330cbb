import type { Point } from '../geo';
import type { TimeOfDay } from '../time';

/** A map runs from under the status bar to under the rounded top of a sheet. */
export type MapProps = {
  /** The map fits these points whenever the array changes, until the driver touches it. */
  frame: Point[];
  start?: Point | null;
  destination?: Point | null;
  lines?: { points: Point[]; color: string }[];
  onLongPress?(point: Point): void;
  onCentreChange?(centre: Point): void;
};

export type TimeWheelProps = {
  value: TimeOfDay;
  minuteStep: 1 | 5;
  onChange(value: TimeOfDay): void;
};
