/** Finished text and colours, as JSON: the Live Activity is drawn outside the app, and carries 4 KB. */
export type LiveActivityContent = {
  departAtMs: number;
  checkedAtMs: number;
  /** The last moment to leave and be on time. Null with no buffer, or once it is used up. */
  spareUntilMs: number | null;
  /** Set when the app is awake at zero. Otherwise the Live Activity changes by itself at `departAtMs`. */
  isDue: boolean;
  symbol: 'house.fill' | 'briefcase.fill' | 'mappin.circle.fill';
  bar: { color: string; height: number }[];
  isBarDimmed: boolean;
  colors: Record<'ground' | 'text' | 'secondary' | 'accent' | 'onAccent' | 'warning', string>;
  text: {
    appName: string;
    destination: string;
    leaveAt: string;
    departure: string;
    /** Empty until a warning. */
    delay: string;
    leaveNow: string;
    toSpare: string;
    go: string;
    drive: string;
    checked: string;
    traffic: string;
  };
};

export interface LiveActivity {
  isEnabled(): boolean;
  /** All that the Lock Screen shows, including any that iOS has ended but not yet removed. */
  shownIds(): string[];
  /** Works only in the foreground. Returns the new Live Activity's id. */
  start(content: LiveActivityContent): string;
  update(id: string, content: LiveActivityContent): Promise<void>;
  end(id: string): Promise<void>;
}
