import type { ComponentType } from 'react';
import type { HostInstance } from 'react-native';

import type { KeyValueStorage } from '@/db/types';
import type { DateSpan } from '@/domain/dates';
import type { CalendarDate } from '@/domain/model';
import type { Reminder } from '@/domain/reminders';

import type { Billing } from './billing/types';

export type Unsubscribe = () => void;

export interface Clock {
  now(): Date;
  /** Milliseconds on a clock that cannot be set, but may stop while the phone sleeps. */
  elapsed(): number;
  /** Calls back when the time may have jumped, as it does on return to the app. */
  onJump(listener: () => void): Unsubscribe;
}

export interface PhoneLocale {
  /** The BCP 47 tag that amounts are written in. */
  languageTag: string;
  regionCode: string | null;
  currencyCode: string | null;
}

export interface SystemText {
  /** The phone's text size, where 1 is normal. */
  scale(): number;
  onChange(listener: () => void): Unsubscribe;
}

export interface ScreenReader {
  announce(text: string): void;
  focus(view: HostInstance): void;
}

export interface BackButton {
  /** The newest handler takes each press until it unsubscribes. */
  capture(handler: () => void): Unsubscribe;
}

export interface DatePickerProps {
  label: string;
  value: CalendarDate;
  range: DateSpan;
  accentColor: string;
  onPick: (date: CalendarDate) => void;
  onDismiss: () => void;
}

export interface DatePicker {
  /** An inline picker needs a sheet around it; a dialog shows itself while it is mounted. */
  presentation: 'inline' | 'dialog';
  Picker: ComponentType<DatePickerProps>;
}

/** Without a passcode no scan can ever pass. With one and no face, the passcode still opens the lock. */
export type FaceEnrolment = 'enrolled' | 'passcodeOnly' | 'noPasscode';

export interface FaceScan {
  enrolment(): Promise<FaceEnrolment>;
  /** Whether the face or the passcode was accepted. Never rejects. */
  scan(prompt: string): Promise<boolean>;
}

export interface AppSwitcher {
  setContentHidden(hidden: boolean): Promise<void>;
}

export interface Reminders {
  isAllowed(): Promise<boolean>;
  /** Prompts if the phone still may, and says whether notifications are allowed. */
  askPermission(): Promise<boolean>;
  /** Leaves exactly these scheduled, and clears delivered ones. Calls run one after another. */
  replaceAll(reminders: Reminder[]): Promise<void>;
  /** Calls back once for each tapped reminder, the one that launched the app included. */
  onTap(listener: () => void): Unsubscribe;
}

export interface PickedFile {
  name: string;
  bytes: number;
  readText(): Promise<string>;
}

export type Paper = 'A4' | 'Letter';

export interface Files {
  /** Resolves when the share sheet closes, whether or not the file was sent. */
  shareText(file: { name: string; kind: 'csv' | 'json'; text: string }): Promise<void>;
  sharePdf(file: { name: string; html: string; paper: Paper }): Promise<void>;
  /** Null when the user cancels. */
  pick(): Promise<PickedFile | null>;
  /** Removes every file that sharing or picking left in the cache. */
  clearCache(): Promise<void>;
}

export interface Links {
  openPhoneSettings(): Promise<void>;
  open(url: string): Promise<void>;
}

export interface Haptics {
  tick(): void;
}

/** Everything the app needs from the phone. The entry point hands these in. */
export interface Services {
  appSwitcher: AppSwitcher;
  appVersion: string;
  backButton: BackButton;
  billing: Billing;
  clock: Clock;
  datePicker: DatePicker;
  faceScan: FaceScan;
  files: Files;
  haptics: Haptics;
  links: Links;
  locale: PhoneLocale;
  newId: () => string;
  reminders: Reminders;
  screenReader: ScreenReader;
  storage: KeyValueStorage;
  systemText: SystemText;
}
