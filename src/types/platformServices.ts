import type { ComponentType } from 'react';

import type {
  AssertionCredential,
  AttestationCredential,
  PasskeyCreationOptions,
  PasskeyRequestOptions,
} from '@/services/api/generated';

import type { Billing } from './billing';

/** Storage for secrets. A key may contain only letters, digits, `.`, `-` and `_`. */
export interface TokenStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface DatePickerOptions {
  mode: 'date' | 'time';
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
}

export interface DatePickerDialogOptions extends DatePickerOptions {
  onConfirm: (value: Date) => void;
  /** Adds a "Clear" button when set. */
  onClear?: () => void;
}

export interface InlineDatePickerProps extends DatePickerOptions {
  accentColor: string;
  colorScheme: 'light' | 'dark';
  onChange: (value: Date) => void;
}

/** Android presents its own dialog. iOS provides a view, which the app shows in a sheet. */
export type DatePickerService =
  | { presentation: 'dialog'; openDialog: (options: DatePickerDialogOptions) => void }
  | { presentation: 'inline'; InlinePicker: ComponentType<InlineDatePickerProps> };

/** `denied` means that the system prompt is no longer shown; only Settings can grant it. */
export type NotificationPermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface Reminder {
  /** Unique within the reminder's group. */
  id: string;
  title: string;
  body: string;
  fireAt: Date;
  /** The deep link that a tap opens. */
  url: string;
}

export interface NotificationService {
  getPermissionStatus(): Promise<NotificationPermissionStatus>;
  requestPermission(): Promise<NotificationPermissionStatus>;
  /** Opens the app's page in the system settings, where a denied permission can be granted. */
  openSystemSettings(): Promise<void>;
  /** Replaces the pending reminders of `group`. Skips a reminder whose `fireAt` is in the past. */
  replaceScheduled(group: string, reminders: Reminder[]): Promise<void>;
  cancelAllScheduled(): Promise<void>;
  /** Returns the `url` of the reminder whose tap launched the app. */
  getInitialUrl(): Promise<string | null>;
  /** Calls `listener` with the `url` of each tapped reminder. Returns the unsubscribe function. */
  subscribeToUrl(listener: (url: string) => void): () => void;
}

export interface SavedFile {
  userId: string;
  name: string;
  mimeType: string;
}

/** Keeps one file per user: saving a file deletes that user's previous one. */
export interface FileSharingService {
  saveTextFile(file: SavedFile, text: string): Promise<void>;
  /** Prints `html` to Letter pages. */
  savePdfFile(file: SavedFile, html: string): Promise<void>;
  /** Opens the system's share sheet. */
  shareFile(file: SavedFile): Promise<void>;
  deleteSavedFile(userId: string): Promise<void>;
}

/** The two WebAuthn ceremonies. Each rejects with a `PasskeyError`. */
export interface PasskeyService {
  createCredential(options: PasskeyCreationOptions): Promise<AttestationCredential>;
  getCredential(options: PasskeyRequestOptions): Promise<AssertionCredential>;
}

/** The device-dependent services that an entry point passes to the app. */
export interface PlatformServices {
  apiBaseUrl: string;
  billing: Billing;
  tokenStorage: TokenStorage;
  datePicker: DatePickerService;
  notifications: NotificationService;
  passkeys: PasskeyService;
  fileSharing: FileSharingService;
}
