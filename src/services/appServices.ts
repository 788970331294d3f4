import type { ComponentType } from 'react';
import type { Backend } from './backend/backend';
import type { Billing } from './billing';

export interface KeyValueStorage {
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** Writes all of them or none. */
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  getAllKeys(): Promise<string[]>;
  clear(): Promise<void>;
}

/** How the copies of the app that share one storage keep out of each other's way. */
export interface Tabs {
  lock<T>(name: string, work: () => Promise<T>): Promise<T>;
  /** Reaches every other tab, never the sender. */
  channel(
    name: string,
    onMessage: (message: string[]) => void,
  ): { post(message: string[]): void; close(): void };
}

export interface Connectivity {
  /** Reports the present state and then each change. Returns the undo. */
  watch(listener: (online: boolean) => void): () => void;
}

export type CameraProblem = 'denied' | 'unavailable';

export interface ScannerProps {
  onCode(digits: string): void;
  onProblem(problem: CameraProblem): void;
}

export interface Scanner {
  /** Asks for the camera, fills its parent, and lets go when unmounted. */
  View: ComponentType<ScannerProps>;
  /** Opens the place where the camera can be allowed, on platforms that have one. */
  openSettings?(): void;
}

export interface CrashReporter {
  /** Takes cleaned errors only: call it through `reportError`. */
  record(error: Error): void;
}

export interface TextFile {
  name: string;
  type: string;
  text: string;
}

/** Everything the app needs from its platform. An entry point hands it in. */
export interface AppServices {
  backend: Backend;
  openStorage(name: string): KeyValueStorage;
  tabs: Tabs;
  connectivity: Connectivity;
  scanner: Scanner;
  /** Null in a build that takes no purchases. */
  billing: Billing | null;
  crashReporter: CrashReporter;
  /** The share sheet on a phone, a download in a browser. */
  shareFile(file: TextFile): Promise<void>;
  /** Keeps the screen on until the returned function is called. */
  keepAwake(): () => void;
  now(): number;
}
