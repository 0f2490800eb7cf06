import type { ComponentType } from 'react'

import type { FileSharer } from './fileSharer'
import type { ImageSource } from './imageSource'
import type { PeriodicTask } from './periodicTask'
import type { PushGateway } from './pushGateway'

export type Unsubscribe = () => void

/** The subset of AsyncStorage that the app uses. */
export type KeyValueStore = {
  getAllKeys(): Promise<readonly string[]>
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>
  multiSet(entries: [string, string][]): Promise<void>
  multiRemove(keys: readonly string[]): Promise<void>
}

export type SecretStore = {
  getItem(key: string): Promise<string | null>
  setItem(key: string, value: string): Promise<void>
  removeItem(key: string): Promise<void>
}

export type Connectivity = {
  /** Unknown connectivity is reported as online. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe
}

export type Device = {
  platform: 'ios' | 'android'
  appVersion: string
  createUuid(): string
  uses24HourClock(): boolean
  playTapHaptic(): void
  openSystemSettings(): Promise<void>
  /** Makes native views (pickers, keyboard, root background) follow the app's theme. */
  applyTheme(theme: 'system' | 'light' | 'dark', backgroundColour: string): void
}

/** Mounted while the picker is open. Values are "YYYY-MM-DD" in date mode and "HH:mm" in time mode. */
export type DateTimePickerProps = {
  mode: 'date' | 'time'
  title: string
  initialValue: string
  minimumDate?: string
  maximumDate?: string
  onConfirm(value: string): void
  onDismiss(): void
}

/** Everything that the app needs from the phone. An entry point creates it. */
export type Services = {
  apiBaseUrl: string
  keyValueStore: KeyValueStore
  secretStore: SecretStore
  connectivity: Connectivity
  device: Device
  DateTimePicker: ComponentType<DateTimePickerProps>
  pushGateway: PushGateway
  periodicTask: PeriodicTask
  imageSource: ImageSource
  fileSharer: FileSharer
  reportError(error: unknown): void
}
