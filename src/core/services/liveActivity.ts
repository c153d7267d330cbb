/** Finished text and colours, as JSON: the Live Activity is drawn outside the app, and carries 4 KB. */
export type LiveActivityContent = {
  departAtMs: number;
  checkedAtMs: number;
  /** Set when the app is awake at zero. Otherwise the Live Activity changes by itself at `departAtMs`. */
  isDue: boolean;
  symbol: 'house.fill' | 'briefcase.fill' | 'mappin.circle.fill';
  bar: { color: string; height: number }[];
  colors: { ground: string; text: string; secondary: string; accent: string };
  text: {
    appName: string;
    destination: string;
    leaveAt: string;
    departure: string;
    /** Empty until a warning. */
    delay: string;
    leaveNow: string;
    go: string;
    drive: string;
    checked: string;
    traffic: string;
  };
};

export interface LiveActivity {
  isEnabled(): boolean;
  /** Live Activities outlive the app, and both iOS and the driver can end them: this is the truth. */
  runningIds(): string[];
  /** Works only in the foreground. Returns the new Live Activity's id. */
  start(content: LiveActivityContent): string;
  update(id: string, content: LiveActivityContent): Promise<void>;
  end(id: string): Promise<void>;
}
