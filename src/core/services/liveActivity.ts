/** Finished text and colours, as JSON: the card is drawn outside the app, and carries 4 KB. */
export type CardContent = {
  departAtMs: number;
  checkedAtMs: number;
  /** Set when the app is awake at zero. Otherwise the card changes by itself at `departAtMs`. */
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
  /** Cards outlive the app, and both iOS and the driver can end them: this is the truth. */
  runningIds(): string[];
  /** Works only in the foreground. Returns the new card's id. */
  start(content: CardContent): string;
  update(id: string, content: CardContent): Promise<void>;
  end(id: string): Promise<void>;
}
