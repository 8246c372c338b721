// What the app needs from outside. App.tsx hands in the real ones, and tests hand in stand-ins.
import type { BillingService } from './billing';
import type { DecimalMark } from './numberText';

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, text: string): Promise<void>;
  /** Where others write too, as a browser's other tabs do. */
  watch?(onChange: (key: string) => void): void;
}

export interface CsvFile {
  name: string;
  content: string;
}

/** `handedOver` is all that a platform tells: it does not mean that anything was sent. */
export type ShareOutcome = 'handedOver' | 'cancelled' | 'copied';

/** Both calls reject on failure. */
export interface Exporter {
  shareFile(file: CsvFile): Promise<ShareOutcome>;
  shareText(text: string): Promise<ShareOutcome>;
}

export interface DeviceLocale {
  /** BCP 47, most preferred first. */
  languageTags: string[];
  regionCode: string | null;
  mark: DecimalMark;
}

export interface Services {
  billing: BillingService;
  exporter: Exporter;
  locale: DeviceLocale;
  nowMs: () => number;
  newId: () => string;
}
